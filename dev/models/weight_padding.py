"""Enlarges a trained network without changing the function that it computes."""

import random
import string

import numpy as np
import torch
from torch import Tensor

from marian_network import Dimensions, MarianNetwork, create_layer_weights

OUTPUT_PROJECTION_SUFFIXES = ("_Wo", "_W2")
FILLER_LOGIT = -1e4


def pad_weights(
    network: MarianNetwork, dimensions: Dimensions, vocabulary_size: int
) -> dict[str, np.ndarray]:
    """Added heads, FFN units and layers have zero output projections. Added tokens
    have FILLER_LOGIT, so they are never chosen."""
    trained = network.export_weights()
    padded = create_layer_weights(dimensions)
    padded["Wemb"] = torch.zeros(vocabulary_size, dimensions.model_size)
    for name, weight in padded.items():
        if name.endswith(OUTPUT_PROJECTION_SUFFIXES):
            weight.zero_()
        if name in trained:
            row_count, column_count = trained[name].shape
            weight[:row_count, :column_count] = trained[name]

    # An added layer only normalises, which is the identity on normalised input. The
    # last trained scale and bias therefore move to the end of the stack.
    swap_final_layer_norms(
        padded, network.dimensions.layer_count, dimensions.layer_count
    )

    output_bias = torch.zeros(1, vocabulary_size)
    output_bias[:, len(trained["Wemb"]) :] = FILLER_LOGIT
    padded["decoder_ff_logit_out_b"] = output_bias
    return {name: weight.numpy() for name, weight in padded.items()}


def swap_final_layer_norms(
    weights: dict[str, Tensor], first_layer: int, second_layer: int
) -> None:
    for stack in ("encoder", "decoder"):
        for parameter in ("scale", "bias"):
            first = f"{stack}_l{first_layer}_ffn_ffn_ln_{parameter}"
            second = f"{stack}_l{second_layer}_ffn_ffn_ln_{parameter}"
            weights[first], weights[second] = weights[second], weights[first]


def pad_vocabulary(vocabulary: list[str], minimum_size: int) -> list[str]:
    """Appends random words, so that the tokenizer files have a realistic size."""
    tokens = dict.fromkeys(vocabulary)
    while len(tokens) < minimum_size:
        letters = random.choices(string.ascii_lowercase, k=random.randint(4, 10))
        tokens.setdefault("▁" + "".join(letters))
    return list(tokens)
