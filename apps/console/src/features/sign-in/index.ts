export { signInAddress, useMe } from './api/me';
export { SignIn } from './ui/SignIn';
export { SignOutButton } from './ui/SignOutButton';
