export { SampleBanner } from './SampleBanner';
export { SetupContainer } from './setup/SetupContainer';
