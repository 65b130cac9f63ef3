import { TenantApplicationScreen } from '../features/application/screens/TenantApplicationScreen';
import { AccountLoadingScreen } from '../features/auth/screens/AccountLoadingScreen';
import { CodeScreen } from '../features/auth/screens/CodeScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { DocumentScreen } from '../features/documents/screens/DocumentScreen';
import { SignScreen } from '../features/documents/screens/SignScreen';
import { SubmitDocumentScreen } from '../features/documents/screens/SubmitDocumentScreen';
import { PdfScreen } from '../features/files/screens/PdfScreen';
import { PhotoViewerScreen } from '../features/files/screens/PhotoViewerScreen';
import { IncidentScreen } from '../features/incidents/screens/IncidentScreen';
import { NewIncidentScreen } from '../features/incidents/screens/NewIncidentScreen';
import { RateRepairScreen } from '../features/incidents/screens/RateRepairScreen';
import { InspectionScreen } from '../features/inspections/screens/InspectionScreen';
import { NewAddendumScreen } from '../features/inspections/screens/NewAddendumScreen';
import { NotificationsScreen } from '../features/notifications/screens/NotificationsScreen';
import { BankTransferScreen } from '../features/payments/screens/BankTransferScreen';
import { PaymentScreen } from '../features/payments/screens/PaymentScreen';
import { PayScreen } from '../features/payments/screens/PayScreen';
import { RentProofScreen } from '../features/payments/screens/RentProofScreen';
import { StatementExportScreen } from '../features/payments/screens/StatementExportScreen';
import { ResidenceScreen } from '../features/residence/screens/ResidenceScreen';
import { AccountChooserScreen } from '../features/settings/screens/AccountChooserScreen';
import { DeleteAccountScreen } from '../features/settings/screens/DeleteAccountScreen';
import { ProfileScreen } from '../features/settings/screens/ProfileScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { ANIMATION_DURATION_MS } from '../styles/metrics';
import { ApplicantTabs } from './ApplicantTabs';
import { TenantTabs } from './TenantTabs';

// Forms slide up as ordinary screens, because a native iOS modal would cover the toasts.
const FORM_OPTIONS = { animation: 'slide_from_bottom', animationDuration: ANIMATION_DURATION_MS };

export const SIGN_IN_SCREENS = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'Code', component: CodeScreen },
];

export const ACCOUNT_LOADING_SCREENS = [
  { name: 'AccountLoading', component: AccountLoadingScreen, options: { animation: 'fade' } },
];

export const ACCOUNT_CHOICE_SCREENS = [
  { name: 'ChooseAccount', component: AccountChooserScreen, options: { animation: 'fade' } },
];

const SHARED_SCREENS = [
  { name: 'Pdf', component: PdfScreen },
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
  { name: 'Document', component: DocumentScreen },
  { name: 'Sign', component: SignScreen, options: { gestureEnabled: false } },
  { name: 'SubmitDocument', component: SubmitDocumentScreen, options: FORM_OPTIONS },
  { name: 'Notifications', component: NotificationsScreen },
  { name: 'Profile', component: ProfileScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'SwitchAccount', component: AccountChooserScreen },
];

export const APPLICANT_SCREENS = [
  { name: 'Tabs', component: ApplicantTabs, options: { animation: 'fade' } },
  ...SHARED_SCREENS,
];

export const TENANT_SCREENS = [
  { name: 'Tabs', component: TenantTabs, options: { animation: 'fade' } },
  { name: 'Pay', component: PayScreen, options: FORM_OPTIONS },
  { name: 'Payment', component: PaymentScreen },
  { name: 'BankTransfer', component: BankTransferScreen },
  { name: 'RentProof', component: RentProofScreen },
  { name: 'StatementExport', component: StatementExportScreen },
  { name: 'NewIncident', component: NewIncidentScreen, options: FORM_OPTIONS },
  { name: 'RateRepair', component: RateRepairScreen, options: FORM_OPTIONS },
  { name: 'Incident', component: IncidentScreen },
  { name: 'Inspection', component: InspectionScreen },
  { name: 'NewAddendum', component: NewAddendumScreen, options: FORM_OPTIONS },
  { name: 'Residence', component: ResidenceScreen },
  { name: 'TenantApplication', component: TenantApplicationScreen },
  { name: 'Settings', component: SettingsScreen },
  ...SHARED_SCREENS,
];
