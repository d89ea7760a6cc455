export { ErrorScreen } from './error-screen';
export { NotFoundScreen } from './not-found-screen';
export { WriteFailureNotice } from './write-failure-notice';
