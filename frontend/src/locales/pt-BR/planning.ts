export const planning: Record<string, string> = {
  Live: 'Ao vivo',
  'Updated {{time}}': 'Atualizado às {{time}}',
  'Connecting…': 'Conectando…',
};
