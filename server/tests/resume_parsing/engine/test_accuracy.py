import json
from pathlib import Path

import pytest

from benchmarks.resume_accuracy import compute_f1
from benchmarks.resume_layouts import EVALUATION_DIRECTORY
from benchmarks.resume_predictions import generate_predictions, print_predictions, read_notes
from hayani.resume_parsing.engine.labelling.model import load_tagger
from hayani.resume_parsing.engine.parser import parse_pdf
from tests.resume_parsing.engine.pdf_builders import REFERENCE_DATE
from training.__main__ import generate_examples

FIXTURE_PATHS = sorted((Path(__file__).parent / "fixtures").glob("*.pdf"))


@pytest.mark.parametrize("path", FIXTURE_PATHS, ids=lambda path: path.stem)
def test_fixture_pdf_matches_its_labels(path):
    expected = json.loads(path.with_suffix(".json").read_bytes())

    resume = parse_pdf(path.read_bytes(), reference_date=REFERENCE_DATE)

    assert compute_f1([(expected, resume.model_dump())]) == 1


@pytest.mark.parametrize(
    "directory", sorted(EVALUATION_DIRECTORY.glob("round-*")), ids=lambda path: path.name
)
def test_evaluation_notes_keep_their_score(directory):
    predictions = generate_predictions(directory, rules_only=False)
    pairs = [
        (note["expected"], prediction["result"] or {})
        for note, prediction in zip(read_notes(directory), predictions, strict=True)
    ]

    assert compute_f1(pairs) > 0.95


def test_model_file_fits_the_current_features():
    matches = [
        predicted == expected
        for features, tags in generate_examples(seed=2, section_count=60)
        for predicted, expected in zip(load_tagger().tag(features), tags, strict=True)
    ]

    assert sum(matches) / len(matches) > 0.95


def test_training_data_depends_only_on_the_seed():
    assert list(generate_examples(seed=3, section_count=5)) == list(
        generate_examples(seed=3, section_count=5)
    )


def test_wrong_value_counts_against_both_precision_and_recall():
    assert (
        compute_f1([({"name": "김하늘", "skills": ["TBI"]}, {"name": "김바다", "skills": ["tbi"]})])
        == 0.5
    )


def test_predictions_command_prints_a_line_for_every_input(tmp_path, capsys):
    (tmp_path / "broken.pdf").write_bytes(b"%PDF-")
    note = {"id": "note-1", "reference_date": "2026-10-15", "text": "김하늘입니다"}
    (tmp_path / "notes.jsonl").write_text(json.dumps(note))

    print_predictions(tmp_path)

    failure, success = map(json.loads, capsys.readouterr().out.splitlines())
    assert failure == {"id": "broken", "result": None, "error": "unreadable"}
    assert (success["id"], success["result"]["name"]) == ("note-1", "김하늘")
