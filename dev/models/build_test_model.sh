#!/usr/bin/env bash
# Trains the test model and exports it to .cache/test-models. Set PYTHON to an
# interpreter that has the packages of requirements-train.txt.
set -euo pipefail
cd "$(dirname "$0")/../.."

python=${PYTHON:-.cache/venv/bin/python}
work_directory=$(mktemp -d)
trap 'rm -r "$work_directory"' EXIT
corpus_path=$work_directory/corpus.tsv
zip_path=$work_directory/cuelight-test.zip

# The matrices are too small to gain from a second thread.
export OMP_NUM_THREADS=1 PYTHONUTF8=1
"$python" dev/models/generate_test_corpus.py >"$corpus_path"
"$python" dev/models/train_model.py test "$corpus_path" "$zip_path"
"$python" dev/models/export_model.py en-fr .cache/test-models --zip "$zip_path"
