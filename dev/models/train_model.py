"""Trains a small Marian model from scratch and saves it as an OPUS-MT release zip."""

import argparse
import io
import random
from dataclasses import dataclass, replace
from pathlib import Path

import torch
from sentencepiece import SentencePieceProcessor, SentencePieceTrainer
from torch import Tensor
from torch.nn.functional import cross_entropy
from torch.nn.utils.rnn import pad_sequence

from marian_network import Dimensions, MarianNetwork
from marian_release import (
    ARCHITECTURE_OPTIONS,
    EOS_TOKEN,
    UNKNOWN_TOKEN,
    MarianRelease,
    write_release,
)
from weight_padding import pad_vocabulary, pad_weights

PADDING_ID = -100
LOG_INTERVAL = 100


@dataclass(frozen=True)
class Preset:
    trained_dimensions: Dimensions
    saved_dimensions: Dimensions
    # SentencePiece vocabulary size of each language.
    piece_count: int
    # Minimum size of the saved vocabulary. The exporter adds the pad token.
    saved_vocabulary_size: int
    embedding_rank: int
    batch_token_count: int
    learning_rate: float
    step_count: int


TINY = Dimensions(
    model_size=64, head_size=16, head_count=4, ffn_size=128, layer_count=3
)
OPUS_MT = Dimensions(
    model_size=512, head_size=64, head_count=8, ffn_size=2048, layer_count=6
)

PRESETS = {
    "test": Preset(
        trained_dimensions=replace(TINY, layer_count=2),
        saved_dimensions=TINY,
        piece_count=200,
        saved_vocabulary_size=500,
        embedding_rank=64,
        batch_token_count=500,
        learning_rate=4e-3,
        step_count=600,
    ),
    "benchmark": Preset(
        trained_dimensions=replace(OPUS_MT, head_count=3, ffn_size=384, layer_count=2),
        saved_dimensions=OPUS_MT,
        piece_count=4500,
        saved_vocabulary_size=59513,
        embedding_rank=128,
        batch_token_count=1000,
        learning_rate=1.2e-3,
        step_count=4000,
    ),
}


def train_tokenizer(sentences: list[str], piece_count: int) -> SentencePieceProcessor:
    model = io.BytesIO()
    SentencePieceTrainer.train(
        sentence_iterator=iter(sentences),
        model_writer=model,
        vocab_size=piece_count,
        hard_vocab_limit=False,
        character_coverage=1.0,
        num_threads=torch.get_num_threads(),
        minloglevel=2,
    )
    return SentencePieceProcessor(model_proto=model.getvalue())


def create_vocabulary(*tokenizers: SentencePieceProcessor) -> list[str]:
    pieces = [
        tokenizer.id_to_piece(index)
        for tokenizer in tokenizers
        for index in range(len(tokenizer))
        if not tokenizer.is_control(index)
    ]
    return list(dict.fromkeys([EOS_TOKEN, UNKNOWN_TOKEN, *pieces]))


def encode_sentences(
    sentences: list[str], tokenizer: SentencePieceProcessor, vocabulary: list[str]
) -> list[Tensor]:
    token_ids = {token: index for index, token in enumerate(vocabulary)}
    rows = tokenizer.encode(sentences, out_type=str, add_eos=True, emit_unk_piece=True)
    return [torch.tensor([token_ids[piece] for piece in row]) for row in rows]


def create_batches(
    sources: list[Tensor], targets: list[Tensor], token_count: int
) -> list[list[Tensor]]:
    """Returns padded [source_ids, target_ids] pairs, each of similar row lengths."""
    groups = [[]]
    for pair in sorted(zip(sources, targets), key=lambda pair: max(map(len, pair))):
        if len(groups[-1]) * max(map(len, pair)) >= token_count:
            groups.append([])
        groups[-1].append(pair)
    return [
        [
            pad_sequence(rows, batch_first=True, padding_value=PADDING_ID)
            for rows in zip(*group)
        ]
        for group in groups
    ]


def train_network(
    network: MarianNetwork, batches: list[list[Tensor]], preset: Preset
) -> None:
    optimizer = torch.optim.AdamW(network.parameters(), betas=(0.9, 0.98), fused=True)
    scheduler = torch.optim.lr_scheduler.OneCycleLR(
        optimizer,
        preset.learning_rate,
        total_steps=preset.step_count,
        pct_start=0.1,
        anneal_strategy="linear",
        cycle_momentum=False,
    )
    for step in range(preset.step_count):
        batch_index = step % len(batches)
        if batch_index == 0:
            random.shuffle(batches)
        source_ids, target_ids = batches[batch_index]
        source_mask = source_ids != PADDING_ID
        logits = network(source_ids.clamp(min=0), source_mask, target_ids.clamp(min=0))
        loss = cross_entropy(
            logits.flatten(0, 1), target_ids.flatten(), ignore_index=PADDING_ID
        )
        optimizer.zero_grad()
        loss.backward()
        torch.nn.utils.clip_grad_norm_(network.parameters(), 1.0)
        optimizer.step()
        scheduler.step()
        if step % LOG_INTERVAL == 0:
            print(
                f"step {step}/{preset.step_count}: loss {loss.item():.3f}", flush=True
            )


def train_release(corpus_path: Path, preset: Preset) -> MarianRelease:
    random.seed(0)
    torch.manual_seed(0)
    pairs = [line.split("\t") for line in corpus_path.read_text("utf-8").splitlines()]
    sources, targets = map(list, zip(*pairs))
    source_tokenizer = train_tokenizer(sources, preset.piece_count)
    target_tokenizer = train_tokenizer(targets, preset.piece_count)
    vocabulary = create_vocabulary(source_tokenizer, target_tokenizer)
    batches = create_batches(
        encode_sentences(sources, source_tokenizer, vocabulary),
        encode_sentences(targets, target_tokenizer, vocabulary),
        preset.batch_token_count,
    )
    network = MarianNetwork(
        preset.trained_dimensions, len(vocabulary), preset.embedding_rank
    )
    train_network(network, batches, preset)

    saved_vocabulary = pad_vocabulary(vocabulary, preset.saved_vocabulary_size)
    return MarianRelease(
        create_options(preset.saved_dimensions, len(saved_vocabulary)),
        pad_weights(network, preset.saved_dimensions, len(saved_vocabulary)),
        saved_vocabulary,
        source_tokenizer.serialized_model_proto(),
        target_tokenizer.serialized_model_proto(),
    )


def create_options(dimensions: Dimensions, vocabulary_size: int) -> dict:
    return {
        **ARCHITECTURE_OPTIONS,
        "dim-emb": dimensions.model_size,
        "dim-vocabs": [vocabulary_size, vocabulary_size],
        "enc-depth": dimensions.layer_count,
        "dec-depth": dimensions.layer_count,
        "transformer-heads": dimensions.head_count,
        "transformer-dim-ffn": dimensions.ffn_size,
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("preset", choices=PRESETS)
    parser.add_argument("corpus_path", type=Path, help="TSV file: source, tab, target")
    parser.add_argument("zip_path", type=Path, help="release archive to write")
    arguments = parser.parse_args()
    release = train_release(arguments.corpus_path, PRESETS[arguments.preset])
    write_release(release, arguments.zip_path)


if __name__ == "__main__":
    main()
