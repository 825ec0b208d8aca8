"""Trains the résumé labelling model on generated sections: python -m training."""

from collections.abc import Iterator
from datetime import date
from pathlib import Path
from random import Random

import pycrfsuite
import typer

from hayani.resume_parsing.engine.labelling.features import extract_features
from hayani.resume_parsing.engine.labelling.model import MODEL_PATH, encode_labels
from hayani.resume_parsing.engine.labelling.tokens import Label, tokenize_rows
from hayani.resume_parsing.engine.vocabulary.headings import SectionKind
from training.phrases import PhraseGenerator
from training.sections import SectionGenerator

REFERENCE_DATE = date(2026, 1, 1)
SECTION_WEIGHTS = {
    SectionKind.EXPERIENCE: 10,
    SectionKind.EDUCATION: 6,
    SectionKind.HISTORY: 2,
    SectionKind.PROFILE: 2,
}
# Hiding the class of some known words teaches the model to label unknown ones from context.
WORD_CLASS_DROPOUT = 0.12
OPEN_WORD_CLASSES = ("role", "company", "task")
TRAINER_PARAMETERS = {"c1": 0.3, "c2": 1.0, "max_iterations": 80, "feature.minfreq": 6}


def generate_examples(seed: int, section_count: int) -> Iterator[tuple[list[list[str]], list[str]]]:
    """Yield the features and tags of each generated section."""
    random = Random(seed)
    languages = [PhraseGenerator(language, random) for language in ("korean", "english")]
    for kind in random.choices(
        list(SECTION_WEIGHTS), list(SECTION_WEIGHTS.values()), k=section_count
    ):
        example = SectionGenerator(random.choice(languages), kind).generate_section()
        tokens = tokenize_rows(example.section.rows, REFERENCE_DATE)
        for token in tokens:
            if token.word_class in OPEN_WORD_CLASSES and random.random() < WORD_CLASS_DROPOUT:
                token.word_class = ""
        labels = [
            Label.DATE if token.period else example.character_labels[token.cell][token.start_index]
            for token in tokens
        ]
        yield list(extract_features(tokens, example.section)), encode_labels(tokens, labels)


def train_model(seed: int = 1, section_count: int = 9000, output_path: Path = MODEL_PATH) -> None:
    trainer = pycrfsuite.Trainer(params=TRAINER_PARAMETERS, verbose=False)
    for features, tags in generate_examples(seed, section_count):
        trainer.append(features, tags)
    trainer.train(str(output_path))
    print(f"Wrote {output_path.stat().st_size} bytes to {output_path}")


if __name__ == "__main__":
    typer.run(train_model)
