import { AdminFeeProcedureScreen } from '../../screens/admin/fees/AdminFeeProcedureScreen';
import { AdminFeesScreen } from '../../screens/admin/fees/AdminFeesScreen';
import { FeeImportScreen } from '../../screens/admin/fees/FeeImportScreen';
import { FeeItemEditorScreen } from '../../screens/admin/fees/FeeItemEditorScreen';
import { FeeProcedureEditorScreen } from '../../screens/admin/fees/FeeProcedureEditorScreen';
import { AdminPoliciesScreen } from '../../screens/admin/policies/AdminPoliciesScreen';
import { PolicyEditorScreen } from '../../screens/admin/policies/PolicyEditorScreen';
import { AdminQuestionsScreen } from '../../screens/admin/quiz/AdminQuestionsScreen';
import { AdminQuizScheduleScreen } from '../../screens/admin/quiz/AdminQuizScheduleScreen';
import { QuestionEditorScreen } from '../../screens/admin/quiz/QuestionEditorScreen';
import { QuizDayEditorScreen } from '../../screens/admin/quiz/QuizDayEditorScreen';
import { FeeDetailScreen } from '../../screens/grow/fees/FeeDetailScreen';
import { PolicyDetailScreen } from '../../screens/grow/policies/PolicyDetailScreen';
import { PolicyListScreen } from '../../screens/grow/policies/PolicyListScreen';
import { PolicySourceScreen } from '../../screens/grow/policies/PolicySourceScreen';
import { MissedQuestionsScreen } from '../../screens/grow/quiz/MissedQuestionsScreen';

export const growRoutes = [
    { name: 'MissedQuestions', getComponent: () => MissedQuestionsScreen },
    { name: 'FeeDetail', getComponent: () => FeeDetailScreen },
    { name: 'PolicyList', getComponent: () => PolicyListScreen },
    { name: 'PolicyDetail', getComponent: () => PolicyDetailScreen },
    { name: 'PolicySource', getComponent: () => PolicySourceScreen },
];

export const growAdminRoutes = [
    { name: 'AdminQuestions', getComponent: () => AdminQuestionsScreen },
    { name: 'QuestionEditor', getComponent: () => QuestionEditorScreen },
    { name: 'AdminQuizSchedule', getComponent: () => AdminQuizScheduleScreen },
    { name: 'QuizDayEditor', getComponent: () => QuizDayEditorScreen },
    { name: 'AdminFees', getComponent: () => AdminFeesScreen },
    { name: 'AdminFeeProcedure', getComponent: () => AdminFeeProcedureScreen },
    { name: 'FeeProcedureEditor', getComponent: () => FeeProcedureEditorScreen },
    { name: 'FeeItemEditor', getComponent: () => FeeItemEditorScreen },
    { name: 'FeeImport', getComponent: () => FeeImportScreen },
    { name: 'AdminPolicies', getComponent: () => AdminPoliciesScreen },
    { name: 'PolicyEditor', getComponent: () => PolicyEditorScreen },
];
