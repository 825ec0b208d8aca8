"""Headings and captions of the exported résumé. The parsing engine recognises each of them."""

from hayani.core.settings import Language

# Identifies the layout in the PDF's metadata. Change it if older exports need different reading.
LAYOUT_KEYWORD = "hayani-resume-1"

Labels = dict[str, str]
LABELS: dict[Language, Labels] = {
    "ko": {
        "title": "이력서",
        "phone": "연락처",
        "email": "이메일",
        "licence": "면허번호",
        "experience": "경력",
        "education": "학력",
        "skills": "보유 기술",
        "new_graduate": "신입",
        "status": "경력 구분",
        "employer": "근무처",
        "role": "직책",
        "duties": "담당 업무",
        "school": "학교명",
        "major": "전공",
        "current": "재직 중",
        "job_start": "{} 입사",
        "study_start": "{} 입학",
        "job_end": "{} 퇴사",
        "study_end": "~ {}",
    },
    "en": {
        "title": "Résumé",
        "phone": "Phone",
        "email": "Email",
        "licence": "Licence no.",
        "experience": "Experience",
        "education": "Education",
        "skills": "Skills",
        "new_graduate": "New graduate",
        "status": "Status",
        "employer": "Employer",
        "role": "Position",
        "duties": "Duties",
        "school": "School",
        "major": "Major",
        "current": "Present",
        "job_start": "From {}",
        "study_start": "Start: {}",
        "job_end": "Until {}",
        "study_end": "End: {}",
    },
}
