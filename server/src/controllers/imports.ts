import { RowsRefused, runImport, templateOf, type Importer } from '../services/imports/importer';
import { siteImporter } from '../services/imports/sites';
import { wasteTypeImporter } from '../services/imports/wasteTypes';
import type { Call } from '../context';
import type { Http } from './handler';

function upload(importer: Importer<unknown>) {
  return async (call: Call<'importSites' | 'importWasteTypes'>, { res }: Http) => {
    try {
      res.json(await runImport(importer, call));
    } catch (error) {
      if (!(error instanceof RowsRefused)) throw error;
      res.status(error.status).json({ error: error.body, ...error.result });
    }
  };
}

function template(importer: Importer<unknown>, fileName: string) {
  return async (call: Call<'getSitesTemplate' | 'getWasteTypesTemplate'>, { res }: Http) => {
    const csv = await templateOf(importer, call);
    res.attachment(fileName).send(csv);
  };
}

export const importSites = upload(siteImporter);
export const importWasteTypes = upload(wasteTypeImporter);
export const getSitesTemplate = template(siteImporter, 'sites.csv');
export const getWasteTypesTemplate = template(wasteTypeImporter, 'waste-types.csv');
