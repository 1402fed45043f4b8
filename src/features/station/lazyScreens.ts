// Screens that are opened now and then. screens.ts loads them on first use.
export { CheckDataContainer } from './checkData/CheckDataContainer';
export { SettingsContainer } from './settings/SettingsContainer';
