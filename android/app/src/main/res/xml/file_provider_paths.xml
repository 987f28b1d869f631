<paths>
    <!-- SHARE_DIRECTORY in native/shareFile.ts. -->
    <files-path name="subtitles" path="temp/share/" />
</paths>
