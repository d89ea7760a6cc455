export { FootballScreen as default } from '../../../features/football';
