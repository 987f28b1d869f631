"""Converts a release's SentencePiece model and vocabulary to tokenizer.json."""

from sentencepiece import SentencePieceProcessor

from marian_release import EOS_TOKEN, UNKNOWN_TOKEN, MarianRelease

PAD_TOKEN = "<pad>"

# Lower than any sum of source scores, so segmentation avoids target-only tokens.
TARGET_ONLY_SCORE = -1000

# The replacements of OPUS-MT's preprocess.sh that NFKC does not make.
REPLACEMENTS = {
    "[“”《》「」]": '"',
    "’": "'",
    "[。．]": ". ",
    "、": ",",
    "∶": ":",
    "━": "-",
    "〈": "<",
    "〉": ">",
    "【": "[",
    "】": "]",
    # Control characters, zero-width characters and direction marks.
    "[\x00-\x1f\x7f-\x9f\xad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff]": " ",
}

METASPACE = {"type": "Metaspace", "replacement": "▁", "prepend_scheme": "always"}


def create_tokenizer_definition(release: MarianRelease) -> dict:
    tokens = [*release.vocabulary, PAD_TOKEN]
    source = SentencePieceProcessor(model_proto=release.source_spm)
    scores = {
        source.id_to_piece(index): source.get_score(index)
        for index in range(len(source))
    }
    replacements = [
        {"type": "Replace", "pattern": {"Regex": pattern}, "content": content}
        for pattern, content in REPLACEMENTS.items()
    ]
    eos_template = {
        "id": EOS_TOKEN,
        "ids": [tokens.index(EOS_TOKEN)],
        "tokens": [EOS_TOKEN],
    }
    return {
        "added_tokens": [
            {"id": tokens.index(token), "content": token, "special": True}
            for token in (EOS_TOKEN, UNKNOWN_TOKEN, PAD_TOKEN)
        ],
        # SentencePiece's precompiled map needs Intl.Segmenter, which Hermes lacks.
        "normalizer": {
            "type": "Sequence",
            "normalizers": [*replacements, {"type": "NFKC"}],
        },
        "pre_tokenizer": {
            "type": "Sequence",
            "pretokenizers": [{"type": "WhitespaceSplit"}, METASPACE],
        },
        "model": {
            "type": "Unigram",
            "unk_id": tokens.index(UNKNOWN_TOKEN),
            "vocab": [
                [token, scores.get(token, TARGET_ONLY_SCORE)] for token in tokens
            ],
        },
        "post_processor": {
            "type": "TemplateProcessing",
            "single": [
                {"Sequence": {"id": "A", "type_id": 0}},
                {"SpecialToken": {"id": EOS_TOKEN, "type_id": 0}},
            ],
            "pair": [],
            "special_tokens": {EOS_TOKEN: eos_template},
        },
        "decoder": METASPACE,
    }
