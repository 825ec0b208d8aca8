"""Korean and English words by which a book's subject is found, whatever the book's language."""

from hayani.skills.service import load_skills
from hayani.skills.topics import StudyTopic

TERMS_BY_TOPIC = {
    StudyTopic.PERIODONTICS: ["치주", "잇몸", "periodontics", "periodontology"],
    StudyTopic.PREVENTION: ["예방", "prevention", "preventive"],
    StudyTopic.INFECTION_CONTROL: ["감염관리", "infection control"],
    StudyTopic.RADIOLOGY: ["방사선", "엑스레이", "radiology", "x-ray"],
    StudyTopic.CLAIMS: ["보험청구", "claims", "insurance"],
    StudyTopic.ANATOMY: ["구강해부학", "anatomy"],
    StudyTopic.MATERIALS: ["치과재료", "materials"],
    StudyTopic.RESTORATIVE: ["보존·보철", "restorative"],
    StudyTopic.ORTHODONTICS: ["교정", "orthodontics"],
    StudyTopic.PAEDIATRICS: ["소아치과", "어린이", "paediatrics", "pediatrics"],
    StudyTopic.SURGERY: ["구강외과·임플란트", "surgery and implants"],
    StudyTopic.MEDICINE: ["전신질환·약물", "medicine and drugs"],
    StudyTopic.PUBLIC_HEALTH: ["공중구강보건", "public health"],
}


def list_subject_terms(topic: StudyTopic, skill_ids: list[str]) -> list[str]:
    skills = [load_skills()[skill_id] for skill_id in skill_ids]
    skill_names = [name for skill in skills for name in (skill.name_ko, skill.name_en)]
    return [*TERMS_BY_TOPIC[topic], *skill_names]
