"""Converts OPUS-MT releases to the static directory that the app downloads from."""

import argparse
import json
from pathlib import Path
from tempfile import TemporaryDirectory
from urllib.request import urlretrieve
from zipfile import ZipFile

from marian_release import EOS_TOKEN, MarianRelease, read_release
from onnx_models import create_decoder, create_encoder
from tokenizer_definition import create_tokenizer_definition

DIRECTORY_PREFIX = "opus-mt-"
RELEASE_URLS = json.loads(Path(__file__).with_name("releases.json").read_text())
CREDIT_FILE_NAMES = {"LICENSE", "README.md"}


def encode_json(value: dict) -> bytes:
    return json.dumps(value, ensure_ascii=False, separators=(",", ":")).encode()


def create_config(release: MarianRelease) -> dict:
    pad_token_id = len(release.vocabulary)
    return {
        "model_type": "marian",
        "is_encoder_decoder": True,
        "d_model": release.options["dim-emb"],
        "encoder_layers": release.options["enc-depth"],
        "decoder_layers": release.options["dec-depth"],
        "encoder_attention_heads": release.options["transformer-heads"],
        "decoder_attention_heads": release.options["transformer-heads"],
        "vocab_size": pad_token_id + 1,
        "eos_token_id": release.vocabulary.index(EOS_TOKEN),
        "pad_token_id": pad_token_id,
        "decoder_start_token_id": pad_token_id,
    }


def export_release(zip_path: Path, model_directory: Path) -> None:
    release = read_release(zip_path)
    files = {
        "tokenizer.json": encode_json(create_tokenizer_definition(release)),
        "onnx/encoder_model_quantized.onnx": create_encoder(
            release
        ).SerializeToString(),
        "onnx/decoder_model_merged_quantized.onnx": create_decoder(
            release
        ).SerializeToString(),
    }
    file_sizes = {name: len(content) for name, content in files.items()}
    files["config.json"] = encode_json(
        {**create_config(release), "release": zip_path.name, "file_sizes": file_sizes}
    )

    (model_directory / "onnx").mkdir(parents=True, exist_ok=True)
    for name, content in files.items():
        (model_directory / name).write_bytes(content)
    with ZipFile(zip_path) as archive:
        archive.extractall(model_directory, CREDIT_FILE_NAMES & set(archive.namelist()))


def export_published_release(pair: str, model_directory: Path) -> None:
    url = RELEASE_URLS[pair]
    with TemporaryDirectory() as download_directory:
        zip_path = Path(download_directory, Path(url).name)
        print(f"Downloading {url}")
        urlretrieve(url, zip_path)
        export_release(zip_path, model_directory)


def write_index(output_directory: Path) -> None:
    """Lists the exported pairs. The app reads this file to verify an address."""
    pairs = sorted(
        path.parent.name.removeprefix(DIRECTORY_PREFIX)
        for path in output_directory.glob(f"{DIRECTORY_PREFIX}*/config.json")
    )
    (output_directory / "models.json").write_bytes(encode_json({"pairs": pairs}))


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "pair", choices=RELEASE_URLS, metavar="pair", help="such as en-he"
    )
    parser.add_argument("output_directory", type=Path, help="directory to host")
    parser.add_argument(
        "--zip", type=Path, help="local release to use, with no download"
    )
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    model_directory = arguments.output_directory / f"{DIRECTORY_PREFIX}{arguments.pair}"
    if arguments.zip:
        export_release(arguments.zip, model_directory)
    else:
        export_published_release(arguments.pair, model_directory)
    write_index(arguments.output_directory)
    print(f"Exported {model_directory}")


if __name__ == "__main__":
    main()
