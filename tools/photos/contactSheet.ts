import escape from 'lodash/escape';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Account } from '../content/accountSchema';
import { getPhotoDirectory, type PhotoCredit } from '../content/photoCredits';
import { loadCredits } from './photoStore';

const STYLE = `body { font-family: sans-serif; margin: 24px } figure { display: inline-block; margin: 0 12px 12px 0;
  width: 360px; vertical-align: top } img { width: 360px; height: 270px; object-fit: contain; background: #eee }
  strong { color: #a5231c }`;

function formatFigure(credit: PhotoCredit, directory: string, scientificName: string): string {
  const { file, author, license, source, iNaturalist } = credit;
  const lines = [`<a href="${escape(source)}">${escape(author)}</a>, ${license}`];
  if (iNaturalist) {
    lines.push(`photoId: ${iNaturalist.photoId} · taxon ${iNaturalist.taxonId}`);
  }
  if (iNaturalist && iNaturalist.taxonName !== scientificName) {
    lines.push(`<strong>Filed under ${escape(iNaturalist.taxonName)}. Check that it is this species.</strong>`);
  }
  const imageUrl = escape(pathToFileURL(path.join(directory, file)).href);
  return `<figure><img loading="lazy" src="${imageUrl}" alt=""><figcaption>${lines.join('<br>')}</figcaption></figure>`;
}

/** Returns an HTML page of every stored photograph, for review. */
export function createContactSheet(sourceDirectory: string, accounts: Map<string, Account>): string {
  const sections = [...accounts].map(([speciesId, { commonName, scientificName }]) => {
    const directory = path.join(sourceDirectory, getPhotoDirectory(speciesId));
    const figures = loadCredits(sourceDirectory, speciesId).map(credit =>
      formatFigure(credit, directory, scientificName),
    );
    return `<h2>${escape(commonName)} <i>${escape(scientificName)}</i></h2>${figures.join('') || '<p>No photographs.</p>'}`;
  });
  return `<!doctype html><meta charset="utf-8"><title>Photographs</title><style>${STYLE}</style>\n${sections.join('\n')}\n`;
}
