"""Assembles the encoder and the single-step decoder that the app's engine runs."""

import numpy as np
from onnx import GraphProto, ModelProto, TensorProto, ValueInfoProto, helper

from graph_builder import MASKED_SCORE, RUNTIME_DOMAIN, GraphBuilder
from marian_release import UNKNOWN_TOKEN, MarianRelease

IR_VERSION = 8
OPSETS = [helper.make_opsetid("", 17), helper.make_opsetid(RUNTIME_DOMAIN, 1)]
SOURCE_SHAPE = ["batch_size", "encoder_sequence_length"]
STEP_SHAPE = ["batch_size", 1]
ARGMAX_BLOCK_SIZE = 256


def create_encoder(release: MarianRelease) -> ModelProto:
    builder = create_builder(release)
    length = builder.add_node(
        "Squeeze", builder.add_node("Shape", "input_ids", start=1)
    )
    positions = builder.add_node(
        "Range", builder.add_integers(0), length, builder.add_integers(1)
    )
    embeddings = builder.add_quantized_matrix(builder.weights["Wemb"].T)
    hidden = builder.add_embedding(embeddings, "input_ids", positions)
    mask_bias = builder.add_mask_bias("attention_mask")
    for index in range(release.options["enc-depth"]):
        scope = f"encoder_l{index + 1}_self"
        query, key, value = (
            builder.add_head_projection(scope, suffix, hidden) for suffix in "qkv"
        )
        heads = builder.add_attention(query, key, value, mask_bias)
        hidden = builder.add_attention_output(scope, hidden, heads)
        hidden = builder.add_ffn(f"encoder_l{index + 1}_ffn", hidden)
    builder.add_node("Identity", hidden, output="last_hidden_state")

    inputs = [
        declare_integers("input_ids", SOURCE_SHAPE),
        declare_integers("attention_mask", SOURCE_SHAPE),
    ]
    outputs = [declare_floats("last_hidden_state", [*SOURCE_SHAPE, builder.model_size])]
    return create_model(builder.create_graph("encoder", inputs, outputs))


def create_decoder(release: MarianRelease) -> ModelProto:
    builder = create_builder(release)
    position = builder.add_node("Shape", "past_key_values.0.decoder.key", end=1)
    embeddings = builder.add_quantized_matrix(builder.weights["Wemb"].T)
    hidden = builder.add_embedding(embeddings, "input_ids", position)
    mask_bias = builder.add_mask_bias("encoder_attention_mask")
    for index in range(release.options["dec-depth"]):
        hidden = add_self_attention(builder, index, hidden)
        hidden = add_cross_attention(builder, index, hidden, mask_bias)
        hidden = builder.add_ffn(f"decoder_l{index + 1}_ffn", hidden)
    output_bias = builder.weights["decoder_ff_logit_out_b"]
    builder.add_quantized_product(hidden, embeddings, output_bias, output="logits")
    add_argmax(builder, "logits", output="next_token_ids")
    add_self_attention_update(builder, output="self_attention_update")

    inputs = [
        declare_integers("input_ids", STEP_SHAPE),
        declare_integers("encoder_attention_mask", SOURCE_SHAPE),
        declare_floats("encoder_hidden_states", [*SOURCE_SHAPE, builder.model_size]),
        helper.make_tensor_value_info("use_cache_branch", TensorProto.BOOL, [1]),
        *declare_cache(builder, "past_key_values", "decoder"),
        *declare_cache(builder, "past_key_values", "encoder"),
    ]
    outputs = [
        declare_floats("logits", [*STEP_SHAPE, output_bias.size]),
        declare_integers("next_token_ids", STEP_SHAPE),
        declare_floats(
            "self_attention_update", ["entry_count", "batch_size", builder.model_size]
        ),
        *declare_cache(builder, "present", "decoder"),
        *declare_cache(builder, "present", "encoder"),
    ]
    return create_model(builder.create_graph("decoder", inputs, outputs))


def create_builder(release: MarianRelease) -> GraphBuilder:
    """Pads the vocabulary to a multiple of ARGMAX_BLOCK_SIZE. The first added id is
    the pad token, whose zero embedding is Marian's start of decoding. The output
    bias excludes the added ids and, as Marian does, the unknown token."""
    token_count = len(release.vocabulary)
    padding = (0, ARGMAX_BLOCK_SIZE - token_count % ARGMAX_BLOCK_SIZE)
    embeddings = np.pad(release.weights["Wemb"], (padding, (0, 0)))
    output_bias = np.pad(release.weights["decoder_ff_logit_out_b"], ((0, 0), padding))
    output_bias[0, token_count:] = MASKED_SCORE
    output_bias[0, release.vocabulary.index(UNKNOWN_TOKEN)] = MASKED_SCORE
    overrides = {"Wemb": embeddings, "decoder_ff_logit_out_b": output_bias}
    return GraphBuilder(release.options, release.weights | overrides)


def add_argmax(builder: GraphBuilder, logits: str, output: str) -> None:
    """Finds the best block, then the best id in it. ONNX Runtime vectorises
    ReduceMax but not ArgMax, so this is faster than one ArgMax over all logits."""
    shape = builder.add_integers([0, -1, ARGMAX_BLOCK_SIZE])
    blocks = builder.add_node("Reshape", logits, shape)
    block_maxima = builder.add_node("ReduceMax", blocks, axes=[2], keepdims=0)
    block_index = builder.add_node("ArgMax", block_maxima, axis=1)
    block = builder.add_node("GatherND", blocks, block_index, batch_dims=1)
    start = builder.add_node(
        "Mul", block_index, builder.add_integers(ARGMAX_BLOCK_SIZE)
    )
    offset = builder.add_node("ArgMax", block, axis=1)
    builder.add_node("Add", start, offset, output=output)


def add_self_attention(builder: GraphBuilder, index: int, hidden: str) -> str:
    scope = f"decoder_l{index + 1}_self"
    key, value = (
        add_cache_step(
            builder,
            f"{index}.decoder.{name}",
            builder.add_linear(scope, suffix, hidden),
        )
        for name, suffix in (("key", "k"), ("value", "v"))
    )
    query = builder.add_head_projection(scope, "q", hidden)
    heads = builder.add_attention(query, key, value, is_length_first=True)
    return builder.add_attention_output(scope, hidden, heads)


def add_cache_step(builder: GraphBuilder, cache_name: str, projection: str) -> str:
    """Returns the cache with `projection` appended, split into heads."""
    step_shape = builder.add_integers([1, -1, builder.model_size])
    step = builder.add_node(
        "Reshape", projection, step_shape, output=f"step.{cache_name}"
    )
    past = f"past_key_values.{cache_name}"
    present = builder.add_node(
        "Concat", past, step, axis=0, output=f"present.{cache_name}"
    )
    head_shape = builder.add_integers([0, 0, builder.head_count, builder.head_size])
    return builder.add_node("Reshape", present, head_shape)


def add_self_attention_update(builder: GraphBuilder, output: str) -> None:
    """Stacks the keys and values of this step. The app appends them to its own cache
    and never fetches `present.*.decoder.*`, which only transformers.js needs."""
    steps = [f"step.{name}" for name in list_cache_names(builder, "decoder")]
    builder.add_node("Concat", *steps, axis=0, output=output)


def add_cross_attention(
    builder: GraphBuilder, index: int, hidden: str, mask_bias: str
) -> str:
    """The first step projects the encoder states and outputs the key and value.
    Later steps read both from the cache and output empty tensors, to avoid a copy."""
    scope = f"decoder_l{index + 1}_context"
    cache_names = [f"{index}.encoder.key", f"{index}.encoder.value"]
    query = builder.add_head_projection(scope, "q", hidden)

    def create_branch(uses_cache: bool) -> GraphProto:
        branch = builder.create_subgraph_builder()
        if uses_cache:
            key, value = (f"past_key_values.{name}" for name in cache_names)
            shape = branch.add_integers([0, builder.head_count, 0, builder.head_size])
            presents = [branch.add_node("ConstantOfShape", shape) for _ in cache_names]
        else:
            key = branch.add_head_projection(scope, "k", "encoder_hidden_states")
            value = branch.add_head_projection(scope, "v", "encoder_hidden_states")
            presents = [key, value]
        heads = branch.add_attention(query, key, value, mask_bias)
        outputs = [declare_floats(name, None) for name in (heads, *presents)]
        return branch.create_graph(scope, [], outputs)

    node = helper.make_node(
        "If",
        ["use_cache_branch"],
        [f"{scope}_heads", *(f"present.{name}" for name in cache_names)],
        then_branch=create_branch(uses_cache=True),
        else_branch=create_branch(uses_cache=False),
    )
    builder.nodes.append(node)
    return builder.add_attention_output(scope, hidden, node.output[0])


def list_cache_names(builder: GraphBuilder, stack: str) -> list[str]:
    return [
        f"{index}.{stack}.{name}"
        for index in range(builder.options["dec-depth"])
        for name in ("key", "value")
    ]


def declare_cache(
    builder: GraphBuilder, prefix: str, stack: str
) -> list[ValueInfoProto]:
    length = f"{prefix}_{stack}_length"
    shapes = {
        "decoder": [length, "batch_size", builder.model_size],
        "encoder": ["batch_size", builder.head_count, length, builder.head_size],
    }
    return [
        declare_floats(f"{prefix}.{name}", shapes[stack])
        for name in list_cache_names(builder, stack)
    ]


def declare_floats(name: str, shape: list | None) -> ValueInfoProto:
    return helper.make_tensor_value_info(name, TensorProto.FLOAT, shape)


def declare_integers(name: str, shape: list) -> ValueInfoProto:
    return helper.make_tensor_value_info(name, TensorProto.INT64, shape)


def create_model(graph: GraphProto) -> ModelProto:
    return helper.make_model(graph, ir_version=IR_VERSION, opset_imports=OPSETS)
