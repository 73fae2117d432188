export interface DataCredit {
  title: string;
  /** The attribution that the licence requires. */
  statement: string;
  licenceName: string;
  licenceUrl: string;
}

const OPEN_GOVERNMENT_LICENCE = {
  licenceName: 'Open Government Licence v3.0',
  licenceUrl:
    'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
};

/** The year of the Ordnance Survey editions that the server imports. */
const ORDNANCE_SURVEY_YEAR = 2025;

/** Covers every source that the vehicle check and the address import support. */
export const DATA_CREDITS: readonly DataCredit[] = [
  {
    title: 'Postcodes, streets and places',
    statement: [
      `Contains Ordnance Survey data © Crown copyright and database right ${ORDNANCE_SURVEY_YEAR}.`,
      `Contains Royal Mail data © Royal Mail copyright and database right ${ORDNANCE_SURVEY_YEAR}.`,
      `Contains National Statistics data © Crown copyright and database right ${ORDNANCE_SURVEY_YEAR}.`,
      'Source: Office for National Statistics licensed under the Open Government Licence v3.0.',
    ].join(' '),
    ...OPEN_GOVERNMENT_LICENCE,
  },
  {
    title: 'Vehicle checks and businesses',
    statement:
      'Data from DVLA, DVSA and the Food Standards Agency. Contains public sector information licensed under the Open Government Licence v3.0.',
    ...OPEN_GOVERNMENT_LICENCE,
  },
  {
    title: 'Localities',
    statement: 'Contains data from GeoNames (www.geonames.org), CC BY 4.0.',
    licenceName: 'CC BY 4.0',
    licenceUrl: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    title: 'Post towns',
    statement:
      'Adapted from “List of postcode districts in the United Kingdom”, Wikipedia contributors (https://en.wikipedia.org/wiki/List_of_postcode_districts_in_the_United_Kingdom), CC BY-SA 4.0.',
    licenceName: 'CC BY-SA 4.0',
    licenceUrl: 'https://creativecommons.org/licenses/by-sa/4.0/',
  },
];
