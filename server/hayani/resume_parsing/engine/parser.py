"""Entry points of the résumé parser. They use no database, settings or network."""

from datetime import date

from hayani.resume_parsing.engine.assembly import profile
from hayani.resume_parsing.engine.assembly.applicant_name import find_name
from hayani.resume_parsing.engine.assembly.document_kind import find_new_graduate_source, is_resume
from hayani.resume_parsing.engine.assembly.entries import Labeller, find_entries
from hayani.resume_parsing.engine.assembly.skill_search import split_off_skill_list
from hayani.resume_parsing.engine.assembly.skills import find_skills
from hayani.resume_parsing.engine.caching import clear_caches_on_exit
from hayani.resume_parsing.engine.errors import NoResumeContentError
from hayani.resume_parsing.engine.extraction import extract_document
from hayani.resume_parsing.engine.findings import Findings, build_result
from hayani.resume_parsing.engine.labelling.model import label_with_model
from hayani.resume_parsing.engine.layout.sections import build_sections
from hayani.resume_parsing.engine.notes.reader import read_note
from hayani.resume_parsing.engine.own_export import read_own_export
from hayani.resume_parsing.engine.results import ParsedResume
from hayani.resumes.pdf_labels import LAYOUT_KEYWORD


@clear_caches_on_exit()
def parse_pdf(
    content: bytes, *, reference_date: date, labeller: Labeller = label_with_model
) -> ParsedResume:
    """Parse a résumé PDF. Call it from one thread per process, as PDFium is not thread-safe.

    Raises UnreadablePdfError, TooManyPagesError or NoResumeContentError.
    """
    document = extract_document(content)
    if document.keywords == LAYOUT_KEYWORD and (findings := read_own_export(document)).name:
        return build_result(findings)
    sections = split_off_skill_list(build_sections(document))
    # Frees the words of all pages before labelling creates its tokens.
    del document
    entries = find_entries(sections, labeller, reference_date)
    findings = Findings(
        name=find_name(sections),
        phone=profile.find_phone(sections),
        email=profile.find_email(sections),
        licence_no=profile.find_licence(sections),
        new_graduate_source=find_new_graduate_source(sections, entries),
        entries=entries,
        skills=find_skills(sections),
    )
    if not is_resume(sections, findings):
        raise NoResumeContentError(f"no résumé content in section_count={len(sections)} sections")
    return build_result(findings)


@clear_caches_on_exit()
def parse_notes(text: str, *, reference_date: date) -> ParsedResume:
    """Parse free text. Relative dates resolve against reference_date.

    Raises NoResumeContentError if text states no résumé field.
    """
    result = build_result(read_note(text, reference_date))
    if result == ParsedResume():
        raise NoResumeContentError(f"no résumé content in text of length={len(text)}")
    return result
