"""Stage 3: labels tokens with a linear-chain CRF, which python -m training produces."""

from functools import cache
from itertools import islice
from pathlib import Path

import pycrfsuite

from hayani.resume_parsing.engine.labelling.features import extract_features
from hayani.resume_parsing.engine.labelling.tokens import Label, Token
from hayani.resume_parsing.engine.layout.sections import Section

MODEL_PATH = Path(__file__).with_name("labeller.crfsuite")
# Bounds the memory that the features of a very long section take.
MAX_BATCH_TOKEN_COUNT = 1000
LABELS_BY_TAG = {f"{prefix}-{label}": label for prefix in "BI" for label in Label}


@cache
def load_tagger() -> pycrfsuite.Tagger:
    tagger = pycrfsuite.Tagger()
    tagger.open(str(MODEL_PATH))
    return tagger


def label_with_model(tokens: list[Token], section: Section) -> list[Label]:
    features = extract_features(tokens, section)
    tags = []
    while batch := list(islice(features, MAX_BATCH_TOKEN_COUNT)):
        tags += load_tagger().tag(batch)
    return [LABELS_BY_TAG[tag] for tag in tags]


def encode_labels(tokens: list[Token], labels: list[Label]) -> list[str]:
    """Return the model's tags: B-label for the first token of a span and I-label for the rest."""
    keys = [(token.cell, label) for token, label in zip(tokens, labels, strict=True)]
    return [
        f"{'I' if index and keys[index - 1] == key else 'B'}-{key[1]}"
        for index, key in enumerate(keys)
    ]
