import sortBy from 'lodash/sortBy';
import {
  DANGER_LEVELS,
  ENCOUNTER_FREQUENCIES,
  type Catalog,
  type Illustration,
  type Photo,
  type Photograph,
  type Species,
} from '../../src/species/schema';
import { buildGeography } from '../maps/buildGeography';
import { listAreaIdsNearRange } from '../maps/rangeCoverage';
import { getAndroidResourceName, getMapAsset } from './assetPaths';
import type { Content, SpeciesContent } from './content';
import type { IllustrationImage } from './illustrationLibrary';
import type { PhotographSource } from './loadPhotographs';
import { getLicenseUrl } from './photoCredits';

const ILLUSTRATION_CREDIT = 'Nyoka';

export type UnversionedCatalog = Omit<Catalog, 'contentVersion'>;

type PhotoFields<Kind extends Photo> = Omit<Kind, 'id' | 'speciesId' | 'order'>;

function describePhotograph({ asset, credit }: PhotographSource, commonName: string): PhotoFields<Photograph> {
  const { author, license, source, caption = commonName, description = caption } = credit;
  return {
    kind: 'photograph',
    asset,
    caption,
    description,
    // CC BY and CC BY-SA require a note of changes.
    credit: `${author}, ${license}, resized`,
    author,
    license,
    licenseUrl: getLicenseUrl(license),
    sourceUrl: source,
  };
}

function describeIllustration({ asset, caption, description }: IllustrationImage): PhotoFields<Illustration> {
  return { kind: 'illustration', asset, caption, description, credit: ILLUSTRATION_CREDIT };
}

/** Returns the species' images in carousel order: photographs, then illustrations. */
function listPhotos({ speciesId, account, images }: SpeciesContent, content: Content): Photo[] {
  const photographs = content.photographs
    .filter(source => source.speciesId === speciesId)
    .map(source => describePhotograph(source, account.commonName));
  return [...photographs, ...images.map(describeIllustration)].map((fields, order) => ({
    id: getAndroidResourceName(fields.asset),
    speciesId,
    order,
    ...fields,
  }));
}

/** Returns `[otherSpeciesId, tellApart]` entries: the most dangerous first, then the most often met. */
function listLookAlikes(speciesId: string, content: Content): [string, string][] {
  const notesById = new Map(
    content.lookAlikePairs
      .filter(({ species }) => species.includes(speciesId))
      .map(({ species, tellApart }) => [species[0] === speciesId ? species[1] : species[0], tellApart]),
  );
  return sortBy(
    content.species,
    ({ account }) => DANGER_LEVELS.indexOf(account.dangerLevel),
    ({ account }) => ENCOUNTER_FREQUENCIES.indexOf(account.encounterFrequency),
  ).flatMap((other): [string, string][] => {
    const note = notesById.get(other.speciesId);
    return note === undefined ? [] : [[other.speciesId, note]];
  });
}

export function assembleCatalog(content: Content): UnversionedCatalog {
  const geography = buildGeography();
  const entries = content.species.toSorted((first, second) =>
    first.account.commonName.localeCompare(second.account.commonName, 'en'),
  );
  const photos = entries.flatMap(entry => listPhotos(entry, content));
  const species = entries.map(({ speciesId, account, thumbnail }): Species => {
    const lookAlikes = listLookAlikes(speciesId, content);
    return {
      id: speciesId,
      ...account,
      similarSpeciesIds: lookAlikes.map(([otherId]) => otherId),
      tellApartNotes: Object.fromEntries(lookAlikes),
      areaIds: listAreaIdsNearRange(account.range, geography.areas),
      mapImage: getMapAsset(speciesId),
      thumbnail,
      photoIds: photos.filter(photo => photo.speciesId === speciesId).map(photo => photo.id),
    };
  });
  return { species, photos, geography };
}
