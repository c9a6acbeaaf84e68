import { REGULATIONS_PT_BR } from '@waste/core';

export const regulations: Record<string, string> = {
  ...REGULATIONS_PT_BR,
  Density: 'Densidade',
  'Received quantity': 'Quantidade recebida',
  'Choose a format': 'Escolha um formato',
  'The end is before the start': 'O fim é anterior ao início',
  'The export needs these filled or put right: {{fields}}': 'Para exportar, preencha ou corrija: {{fields}}',
  "This manifest's profile has no such export": 'O perfil deste manifesto não tem essa exportação',
  'A void manifest cannot be exported': 'Um manifesto anulado não pode ser exportado',
  "Some of this manifest's collections have not reached the server":
    'Algumas coletas deste manifesto ainda não chegaram ao servidor',
  'A volume cannot be exported without a density': 'Um volume não pode ser exportado sem a densidade',
  'Enter the code as Defra gave it, with its four hyphens':
    'Informe o código como o Defra o forneceu, com os quatro hifens',
  'EPA wants details of PCB waste that are not kept here':
    'A EPA exige dados de resíduos com PCB que não são guardados aqui',
  'The stored PDF is missing or altered. It must be restored from a backup':
    'O PDF guardado sumiu ou foi alterado. É preciso restaurá-lo de um backup',
};
