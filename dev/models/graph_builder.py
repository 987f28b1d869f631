"""Builds the ONNX nodes of Marian's transformer sublayers, with int8 matrices."""

from itertools import count

import numpy as np
from onnx import GraphProto, TensorProto, ValueInfoProto, helper, numpy_helper

from marian_release import LAYER_NORM_EPSILON, get_position_frequencies

RUNTIME_DOMAIN = "com.microsoft"
MASKED_SCORE = -1e9

# With the full int8 range, the 16-bit sums overflow on x86 processors without VNNI.
MAX_QUANTIZED_WEIGHT = 64

# A subgraph must not reuse a name of its parent graph, so all builders share this.
value_ids = count()


def quantize_columns(matrix: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    """Returns the int8 matrix and the scale of each column."""
    scales = np.abs(matrix).max(axis=0) / MAX_QUANTIZED_WEIGHT
    scales[scales == 0] = 1
    return np.round(matrix / scales).astype(np.int8), scales


class GraphBuilder:
    """Each `add_` method takes and returns the names of graph values."""

    def __init__(self, options: dict, weights: dict[str, np.ndarray]):
        self.options = options
        self.weights = weights
        self.model_size = options["dim-emb"]
        self.head_count = options["transformer-heads"]
        self.head_size = self.model_size // self.head_count
        self.nodes = []
        self.initializers = []

    def create_subgraph_builder(self) -> "GraphBuilder":
        return GraphBuilder(self.options, self.weights)

    def create_graph(
        self, name: str, inputs: list[ValueInfoProto], outputs: list[ValueInfoProto]
    ) -> GraphProto:
        return helper.make_graph(self.nodes, name, inputs, outputs, self.initializers)

    def add_constant(self, values, dtype=np.float32) -> str:
        name = f"constant_{next(value_ids)}"
        self.initializers.append(
            numpy_helper.from_array(np.asarray(values, dtype), name)
        )
        return name

    def add_integers(self, values) -> str:
        return self.add_constant(values, np.int64)

    def add_node(
        self, operator: str, *inputs: str, output: str = "", **attributes
    ) -> str:
        output = output or f"{operator}_{next(value_ids)}"
        self.nodes.append(helper.make_node(operator, inputs, [output], **attributes))
        return output

    def add_quantized_matrix(self, matrix: np.ndarray) -> tuple[str, str]:
        values, scales = quantize_columns(matrix)
        return self.add_constant(values, np.int8), self.add_constant(scales)

    def add_quantized_product(
        self, inputs: str, matrix: tuple[str, str], bias: np.ndarray, output: str = ""
    ) -> str:
        omitted_zero_point = ""
        return self.add_node(
            "DynamicQuantizeMatMul",
            inputs,
            *matrix,
            omitted_zero_point,
            self.add_constant(bias[0]),
            output=output,
            domain=RUNTIME_DOMAIN,
        )

    def add_linear(self, scope: str, suffix: str, inputs: str) -> str:
        matrix = self.add_quantized_matrix(self.weights[f"{scope}_W{suffix}"])
        return self.add_quantized_product(
            inputs, matrix, self.weights[f"{scope}_b{suffix}"]
        )

    def add_embedding(
        self, matrix: tuple[str, str], token_ids: str, positions: str
    ) -> str:
        """`matrix` has one column per token, so the output layer can share it."""
        values, scales = matrix
        columns = self.add_node("Gather", values, token_ids, axis=1)
        columns = self.add_node("Cast", columns, to=TensorProto.FLOAT)
        columns = self.add_node(
            "Mul", columns, self.add_node("Gather", scales, token_ids)
        )
        vectors = self.add_node("Transpose", columns, perm=[1, 2, 0])
        vectors = self.add_node("Mul", vectors, self.add_constant(self.model_size**0.5))
        return self.add_node("Add", vectors, self.add_position_encodings(positions))

    def add_position_encodings(self, positions: str) -> str:
        column = self.add_node("Unsqueeze", positions, self.add_integers([1]))
        column = self.add_node("Cast", column, to=TensorProto.FLOAT)
        frequencies = self.add_constant(get_position_frequencies(self.model_size))
        angles = self.add_node("Mul", column, frequencies)
        sines, cosines = self.add_node("Sin", angles), self.add_node("Cos", angles)
        return self.add_node("Concat", sines, cosines, axis=1)

    def add_mask_bias(self, attention_mask: str) -> str:
        """Converts a [batch, length] mask to a term of the attention scores."""
        is_token = self.add_node("Cast", attention_mask, to=TensorProto.BOOL)
        bias = self.add_node(
            "Where", is_token, self.add_constant(0), self.add_constant(MASKED_SCORE)
        )
        return self.add_node("Unsqueeze", bias, self.add_integers([1, 2]))

    def add_head_projection(self, scope: str, suffix: str, inputs: str) -> str:
        """Returns a query, key or value of shape [batch, head, length, head_size]."""
        shape = self.add_integers([0, 0, self.head_count, self.head_size])
        heads = self.add_node("Reshape", self.add_linear(scope, suffix, inputs), shape)
        return self.add_node("Transpose", heads, perm=[0, 2, 1, 3])

    def add_attention(
        self,
        query: str,
        key: str,
        value: str,
        mask_bias: str = "",
        is_length_first: bool = False,
    ) -> str:
        """With `is_length_first`, key and value are [length, batch, head, head_size]."""
        attributes = {"domain": RUNTIME_DOMAIN, "transBatchB": int(is_length_first)}
        scale = self.head_size**-0.5
        scores = self.add_node(
            "FusedMatMul", query, key, transB=1, alpha=scale, **attributes
        )
        if mask_bias:
            scores = self.add_node("Add", scores, mask_bias)
        weights = self.add_node("Softmax", scores)
        return self.add_node("FusedMatMul", weights, value, **attributes)

    def add_attention_output(self, scope: str, hidden: str, heads: str) -> str:
        heads = self.add_node("Transpose", heads, perm=[0, 2, 1, 3])
        context = self.add_node(
            "Reshape", heads, self.add_integers([0, 0, self.model_size])
        )
        return self.add_residual_norm(
            f"{scope}_Wo", hidden, self.add_linear(scope, "o", context)
        )

    def add_ffn(self, scope: str, hidden: str) -> str:
        inner = self.add_linear(scope, "1", hidden)
        swish = self.add_node("Mul", inner, self.add_node("Sigmoid", inner))
        return self.add_residual_norm(
            f"{scope}_ffn", hidden, self.add_linear(scope, "2", swish)
        )

    def add_residual_norm(self, scope: str, hidden: str, update: str) -> str:
        return self.add_node(
            "LayerNormalization",
            self.add_node("Add", hidden, update),
            self.add_constant(self.weights[f"{scope}_ln_scale"][0]),
            self.add_constant(self.weights[f"{scope}_ln_bias"][0]),
            epsilon=LAYER_NORM_EPSILON,
        )
