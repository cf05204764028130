export const CREDITS = [
  { subject: 'Names', source: 'The Reptile Database (Uetz et al.) and iNaturalist' },
  { subject: 'Size, diet and breeding', source: 'SquamBase (Meiri 2024) and ReptTraits (Oskyrko et al. 2024)' },
  { subject: 'Ranges', source: 'Our own outlines, checked against GARD 1.1 (Roll et al. 2017)' },
  { subject: 'Medical importance', source: 'World Health Organization, Technical Report Series 1004' },
  {
    subject: 'First aid and antivenom',
    source:
      'Public advice from the World Health Organization, the Tygerberg Poison Information Centre and the African ' +
      'Snakebite Institute. None of them has reviewed or endorsed this app.',
  },
  { subject: 'Base map', source: 'Natural Earth' },
  { subject: 'Typefaces and icons', source: 'Fraunces and Inter (SIL Open Font License 1.1); Lucide (ISC licence)' },
];
