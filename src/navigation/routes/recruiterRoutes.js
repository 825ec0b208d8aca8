import { AdminClinicReviewScreen } from '../../screens/admin/clinics/AdminClinicReviewScreen';
import { AdminClinicsScreen } from '../../screens/admin/clinics/AdminClinicsScreen';
import { AdminPostingReportsScreen } from '../../screens/admin/clinics/AdminPostingReportsScreen';
import { ApplicantDetailScreen } from '../../screens/recruiter/applicants/ApplicantDetailScreen';
import { PostingApplicantsScreen } from '../../screens/recruiter/applicants/PostingApplicantsScreen';
import { ClinicContactScreen } from '../../screens/recruiter/clinic/ClinicContactScreen';
import { ClinicProfileScreen } from '../../screens/recruiter/clinic/ClinicProfileScreen';
import { ClinicVerificationScreen } from '../../screens/recruiter/clinic/ClinicVerificationScreen';
import { ClinicPostingScreen } from '../../screens/recruiter/postings/ClinicPostingScreen';
import { EditPostingScreen } from '../../screens/recruiter/postings/EditPostingScreen';
import { NewPostingScreen } from '../../screens/recruiter/postings/NewPostingScreen';
import { PostingPreviewScreen } from '../../screens/recruiter/postings/PostingPreviewScreen';
import { RepostScreen } from '../../screens/recruiter/postings/RepostScreen';
import { SharedPostingScreen } from '../../screens/recruiter/postings/SharedPostingScreen';

export const recruiterRoutes = [
    { name: 'ApplicantDetail', getComponent: () => ApplicantDetailScreen },
    { name: 'PostingApplicants', getComponent: () => PostingApplicantsScreen },
    { name: 'ClinicContact', getComponent: () => ClinicContactScreen },
    { name: 'ClinicProfile', getComponent: () => ClinicProfileScreen },
    { name: 'ClinicVerification', getComponent: () => ClinicVerificationScreen },
    { name: 'ClinicPosting', getComponent: () => ClinicPostingScreen },
    { name: 'EditPosting', getComponent: () => EditPostingScreen },
    { name: 'NewPosting', getComponent: () => NewPostingScreen },
    { name: 'PostingPreview', getComponent: () => PostingPreviewScreen },
    { name: 'Repost', getComponent: () => RepostScreen },
    // A posting's link opens this route name for every role.
    { name: 'JobDetail', getComponent: () => SharedPostingScreen },
];

export const recruiterAdminRoutes = [
    { name: 'AdminClinicReview', getComponent: () => AdminClinicReviewScreen },
    { name: 'AdminClinics', getComponent: () => AdminClinicsScreen },
    { name: 'AdminPostingReports', getComponent: () => AdminPostingReportsScreen },
];
