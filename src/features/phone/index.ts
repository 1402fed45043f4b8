export { PhoneHome } from './lazyParts';
export { PhoneSetupButton } from './onPhone/PhoneSetupButton';
export { DriverPhones } from './onTablet/DriverPhones';
export { ReceiveRunButtons, SendRunButton } from './onTablet/RunButtons';
export { BelowTextNotice, useShownProgress } from './onTablet/shownProgress';
