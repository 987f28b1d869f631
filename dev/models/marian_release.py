"""Reads and writes the zip archives in which OPUS-MT publishes Marian models."""

import io
import re
from dataclasses import dataclass
from pathlib import Path
from zipfile import ZipFile

import numpy as np
import yaml

EOS_TOKEN = "</s>"
UNKNOWN_TOKEN = "<unk>"
LAYER_NORM_EPSILON = 1e-6

# Marian stores its options in the weights file, as NUL-terminated YAML.
OPTIONS_ARRAY_NAME = "special:model.yml"

# The architecture of OPUS-MT's base transformers: post-norm, sinusoidal
# positions, and one embedding matrix for the source, the target and the output.
ARCHITECTURE_OPTIONS = {
    "type": "transformer",
    "tied-embeddings-all": True,
    "transformer-decoder-autoreg": "self-attention",
    "transformer-ffn-activation": "swish",
    "transformer-ffn-depth": 2,
    "transformer-postprocess": "dan",
    "transformer-postprocess-emb": "d",
    "transformer-preprocess": "",
}

# Matches `token: id`, and the explicit-key form `? token` followed by `: id`.
VOCABULARY_ENTRY = re.compile(r"^(?:\? (.+)\n|(.+)): (\d+)$", re.MULTILINE)


@dataclass(frozen=True)
class MarianRelease:
    options: dict
    weights: dict[str, np.ndarray]
    # The joint source and target vocabulary. A token's index is its id.
    vocabulary: list[str]
    # Serialised SentencePiece models.
    source_spm: bytes
    target_spm: bytes


def read_release(zip_path: Path) -> MarianRelease:
    """Raises ValueError if the model does not have ARCHITECTURE_OPTIONS."""
    with ZipFile(zip_path) as archive:
        if "source.spm" not in archive.namelist():
            raise ValueError(f"{zip_path} has no source.spm. BPE is unsupported.")
        file_names = yaml.safe_load(archive.read("decoder.yml"))
        weights = dict(np.load(io.BytesIO(archive.read(file_names["models"][0]))))
        options = yaml.safe_load(weights.pop(OPTIONS_ARRAY_NAME)[:-1].tobytes())
        validate_options(options)
        vocabulary_text = archive.read(file_names["vocabs"][0]).decode()
        return MarianRelease(
            options,
            weights,
            parse_vocabulary(vocabulary_text, token_count=len(weights["Wemb"])),
            archive.read("source.spm"),
            archive.read("target.spm"),
        )


def write_release(release: MarianRelease, zip_path: Path) -> None:
    options = np.frombuffer(yaml.safe_dump(release.options).encode() + b"\0", np.int8)
    token_ids = {token: index for index, token in enumerate(release.vocabulary)}
    file_names = {"models": ["model.npz"], "vocabs": ["vocab.yml", "vocab.yml"]}
    zip_path.parent.mkdir(parents=True, exist_ok=True)
    with ZipFile(zip_path, "w") as archive:
        with archive.open("model.npz", "w") as weights_file:
            np.savez(weights_file, **release.weights, **{OPTIONS_ARRAY_NAME: options})
        archive.writestr("vocab.yml", yaml.safe_dump(token_ids, allow_unicode=True))
        archive.writestr("decoder.yml", yaml.safe_dump(file_names))
        archive.writestr("source.spm", release.source_spm)
        archive.writestr("target.spm", release.target_spm)


def validate_options(options: dict) -> None:
    for name, expected in ARCHITECTURE_OPTIONS.items():
        if options.get(name) != expected:
            raise ValueError(f"{name} is {options.get(name)!r}, expected {expected!r}.")


def parse_vocabulary(text: str, token_count: int) -> list[str]:
    """Keeps unquoted keys verbatim, since YAML reads tokens such as `no` as booleans."""
    tokens_by_id = {
        int(token_id): unquote_token(explicit_key or key)
        for explicit_key, key, token_id in VOCABULARY_ENTRY.findall(text)
    }
    if sorted(tokens_by_id) != list(range(token_count)):
        raise ValueError(f"Expected a YAML vocabulary with ids 0 to {token_count - 1}.")
    return [token for _, token in sorted(tokens_by_id.items())]


def unquote_token(key: str) -> str:
    return yaml.safe_load(key) if key.startswith(("'", '"')) else key


def get_position_frequencies(model_size: int) -> np.ndarray:
    """A position is encoded as the sines, then the cosines, of position * frequency."""
    return 10000 ** -(np.arange(0, model_size, 2, dtype=np.float32) / model_size)
