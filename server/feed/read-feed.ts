import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Team } from '../../contract/feed';
import { hashContent } from './content-hash';
import type { Feed } from './feed';
import { readDataPath } from './invalid-data-error';
import { type ClubRecord, readClubs } from './read-clubs';
import { getLogoFileName, readLogos } from './read-logos';
import { readSeason } from './read-season';

function createTeam(club: ClubRecord, logosByFileName: Map<string, Buffer>): Team {
  const fileName = getLogoFileName(club);
  const logo = logosByFileName.get(fileName);
  return {
    id: club.id,
    name: club.name,
    arabicName: club.arabicName,
    // A replaced logo gets a new URL, so that phones and CDNs download it again.
    logoUrl: logo ? `/logos/${fileName}?v=${hashContent(logo)}` : null,
  };
}

function listSubdirectories(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !entry.isFile())
    .map((entry) => entry.name)
    .sort();
}

/** Reads the staff's files. Throws an `InvalidDataError` for the first file that is invalid. */
export function readFeed(dataDirectory: string): Feed {
  const clubs = readClubs(dataDirectory);
  const logosByFileName = readLogos(dataDirectory, clubs);
  const teams = clubs.map((club) => createTeam(club, logosByFileName));
  const seasonsDirectory = path.join(dataDirectory, 'seasons');
  const seasons = new Map(
    readDataPath(seasonsDirectory, listSubdirectories).map((season) => [
      season,
      readSeason(path.join(seasonsDirectory, season), teams),
    ]),
  );
  return { teams, seasons, logosByFileName };
}
