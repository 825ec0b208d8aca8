import { useTranslation } from 'react-i18next';
import { TabScreenLayout } from '../../components/app/TabScreenLayout';
import { ApplicantList } from './applicants/ApplicantList';
import { VerificationGate } from './clinic/VerificationGate';
import { PostingsSection } from './postings/PostingsSection';

const CONTENTS_BY_SECTION = { postings: <PostingsSection />, applicants: <ApplicantList /> };

export function RecruiterCareerScreen() {
    const { t } = useTranslation('recruiter');
    const sections = Object.entries(CONTENTS_BY_SECTION).map(([value, content]) => ({
        value,
        label: t(`sections.${value}`),
        content: <VerificationGate>{content}</VerificationGate>,
    }));
    return <TabScreenLayout sections={sections} />;
}
