import { ResumeEditorScreen } from '../../screens/career/resume/editor/ResumeEditorScreen';
import { ResumeFillScreen } from '../../screens/career/resume/fill/ResumeFillScreen';
import { ResumeNotesScreen } from '../../screens/career/resume/fill/ResumeNotesScreen';
import { ResumeEducationScreen } from '../../screens/career/resume/forms/ResumeEducationScreen';
import { ResumeExperienceScreen } from '../../screens/career/resume/forms/ResumeExperienceScreen';
import { ResumeLicenceScreen } from '../../screens/career/resume/forms/ResumeLicenceScreen';
import { ResumeProfileScreen } from '../../screens/career/resume/forms/ResumeProfileScreen';
import { ResumeSkillsScreen } from '../../screens/career/resume/forms/ResumeSkillsScreen';
import { ResumePreviewScreen } from '../../screens/career/resume/ResumePreviewScreen';

export const resumeRoutes = [
    { name: 'ResumeEditor', getComponent: () => ResumeEditorScreen },
    { name: 'ResumeFill', getComponent: () => ResumeFillScreen },
    { name: 'ResumeNotes', getComponent: () => ResumeNotesScreen },
    { name: 'ResumeEducation', getComponent: () => ResumeEducationScreen },
    { name: 'ResumeExperience', getComponent: () => ResumeExperienceScreen },
    { name: 'ResumeLicence', getComponent: () => ResumeLicenceScreen },
    { name: 'ResumeProfile', getComponent: () => ResumeProfileScreen },
    { name: 'ResumeSkills', getComponent: () => ResumeSkillsScreen },
    { name: 'ResumePreview', getComponent: () => ResumePreviewScreen },
];
