export { AboutScreen } from './about-screen';
export { MethodRow } from './calculation-rows';
export { CorrectionsScreen } from './corrections-screen';
export { MethodScreen } from './method-screen';
export { SettingsScreen } from './settings-screen';
