export { ClockQuestion } from './clock/ClockQuestion';
export { SampleBanner } from './SampleBanner';
export { SetupContainer } from './setup/SetupContainer';
