// Every screen but those from sign-in to the end of a workout. They bring the heavy libraries.
export { CustomExercisesScreen } from '../exercise-picker/custom-exercises-screen';
export { FitnessScreen } from '../fitness/fitness-screen';
export { LiftScreen } from '../lift/lift-screen';
export { NutritionScreen } from '../nutrition/nutrition-screen';
export { OnboardingScreen } from '../onboarding/onboarding-screen';
export { PaywallScreen } from '../paywall/paywall-screen';
export { ProgramScreen } from '../program/program-screen';
export { CurveScreen } from '../progress/curve-screen';
export { ProgressScreen } from '../progress/progress-screen';
export { SessionDetailScreen } from '../progress/session-detail-screen';
export { ReportScreen } from '../reports/report-screen';
export { PlatesScreen } from '../settings/plates-screen';
export { ProfileScreen } from '../settings/profile-screen';
export { ReminderScreen } from '../settings/reminder-screen';
export { SettingsScreen } from '../settings/settings-screen';
export { SyncScreen } from '../settings/sync-screen';
export { WorkoutEditorScreen } from '../workout-editor/workout-editor-screen';
