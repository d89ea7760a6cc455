export { FixtureScreen as default } from '../../../features/football';
