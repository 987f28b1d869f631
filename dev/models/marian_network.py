"""A trainable transformer whose parameters have Marian's names and layout."""

from dataclasses import dataclass

import torch
from torch import Tensor
from torch.nn import functional

from marian_release import LAYER_NORM_EPSILON, get_position_frequencies


@dataclass(frozen=True)
class Dimensions:
    model_size: int
    head_size: int
    head_count: int
    ffn_size: int
    layer_count: int


def create_layer_weights(dimensions: Dimensions) -> dict[str, Tensor]:
    """Returns the initial weights of every encoder and decoder layer."""
    model_size = dimensions.model_size
    attention_size = dimensions.head_count * dimensions.head_size
    weights = {}

    def add_linear(scope: str, suffix: str, input_size: int, output_size: int) -> None:
        matrix = torch.randn(input_size, output_size) * (3 * model_size) ** -0.5
        weights[f"{scope}_W{suffix}"] = matrix
        weights[f"{scope}_b{suffix}"] = torch.zeros(1, output_size)

    def add_layer_norm(scope: str) -> None:
        weights[f"{scope}_ln_scale"] = torch.ones(1, model_size)
        weights[f"{scope}_ln_bias"] = torch.zeros(1, model_size)

    for number in range(1, dimensions.layer_count + 1):
        encoder, decoder = f"encoder_l{number}", f"decoder_l{number}"
        for scope in (f"{encoder}_self", f"{decoder}_self", f"{decoder}_context"):
            for suffix in "qkv":
                add_linear(scope, suffix, model_size, attention_size)
            add_linear(scope, "o", attention_size, model_size)
            add_layer_norm(f"{scope}_Wo")
        for scope in (f"{encoder}_ffn", f"{decoder}_ffn"):
            add_linear(scope, "1", model_size, dimensions.ffn_size)
            add_linear(scope, "2", dimensions.ffn_size, model_size)
            add_layer_norm(f"{scope}_ffn")
    return weights


class MarianNetwork(torch.nn.Module):
    """The embedding matrix is a low-rank product, which makes CPU training fast."""

    def __init__(self, dimensions: Dimensions, vocabulary_size: int, rank: int):
        super().__init__()
        self.dimensions = dimensions
        self.weights = torch.nn.ParameterDict(create_layer_weights(dimensions))
        factors = torch.randn(vocabulary_size, rank) * rank**-0.5
        basis = torch.nn.init.orthogonal_(torch.empty(rank, dimensions.model_size))
        self.embedding_factors = torch.nn.Parameter(factors)
        self.embedding_basis = torch.nn.Parameter(basis)

    def forward(self, source_ids: Tensor, source_mask: Tensor, target_ids: Tensor):
        """Returns the logits of each target token, given the tokens before it."""
        layer_numbers = range(1, self.dimensions.layer_count + 1)
        source_mask = source_mask[:, None, None, :]
        encoded = self.add_positions(self.embed_tokens(source_ids))
        for number in layer_numbers:
            layer = f"encoder_l{number}"
            encoded = self.apply_attention(
                f"{layer}_self", encoded, encoded, source_mask
            )
            encoded = self.apply_ffn(f"{layer}_ffn", encoded)

        length = target_ids.shape[1]
        causal_mask = torch.ones(length, length, dtype=torch.bool).tril()
        # Marian starts decoding from a zero embedding.
        shifted = functional.pad(self.embed_tokens(target_ids[:, :-1]), (0, 0, 1, 0))
        hidden = self.add_positions(shifted)
        for number in layer_numbers:
            layer = f"decoder_l{number}"
            hidden = self.apply_attention(f"{layer}_self", hidden, hidden, causal_mask)
            hidden = self.apply_attention(
                f"{layer}_context", hidden, encoded, source_mask
            )
            hidden = self.apply_ffn(f"{layer}_ffn", hidden)
        return hidden @ self.embedding_basis.T @ self.embedding_factors.T

    def export_weights(self) -> dict[str, Tensor]:
        embeddings = self.embedding_factors @ self.embedding_basis
        weights = {**self.weights, "Wemb": embeddings}
        return {name: weight.detach() for name, weight in weights.items()}

    def embed_tokens(self, token_ids: Tensor) -> Tensor:
        factors = functional.embedding(token_ids, self.embedding_factors)
        return factors @ self.embedding_basis * self.dimensions.model_size**0.5

    def add_positions(self, embeddings: Tensor) -> Tensor:
        _, length, model_size = embeddings.shape
        frequencies = torch.from_numpy(get_position_frequencies(model_size))
        angles = torch.outer(torch.arange(length), frequencies)
        return embeddings + torch.hstack([angles.sin(), angles.cos()])

    def apply_attention(self, scope: str, hidden: Tensor, memory: Tensor, mask: Tensor):
        query, key, value = (
            self.apply_linear(scope, suffix, inputs)
            .unflatten(2, (-1, self.dimensions.head_size))
            .transpose(1, 2)
            for suffix, inputs in (("q", hidden), ("k", memory), ("v", memory))
        )
        context = functional.scaled_dot_product_attention(query, key, value, mask)
        output = self.apply_linear(scope, "o", context.transpose(1, 2).flatten(2))
        return self.apply_layer_norm(f"{scope}_Wo", hidden + output)

    def apply_ffn(self, scope: str, hidden: Tensor) -> Tensor:
        activations = functional.silu(self.apply_linear(scope, "1", hidden))
        output = self.apply_linear(scope, "2", activations)
        return self.apply_layer_norm(f"{scope}_ffn", hidden + output)

    def apply_linear(self, scope: str, suffix: str, inputs: Tensor) -> Tensor:
        matrix = self.weights[f"{scope}_W{suffix}"]
        return functional.linear(
            inputs, matrix.T, self.weights[f"{scope}_b{suffix}"][0]
        )

    def apply_layer_norm(self, scope: str, hidden: Tensor) -> Tensor:
        scale = self.weights[f"{scope}_ln_scale"][0]
        bias = self.weights[f"{scope}_ln_bias"][0]
        return functional.layer_norm(
            hidden, scale.shape, scale, bias, LAYER_NORM_EPSILON
        )
