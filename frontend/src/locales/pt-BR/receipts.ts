export const receipts: Record<string, string> = {
  'The batch from {{site}} was signed over for one facility and received at another. Void its manifest, so that the parties sign a replacement':
    'O lote de {{site}} foi entregue com assinatura para um destinador e recebido por outro. Anule o manifesto, para que as partes assinem um substituto',
  '{{field}} is for the facility to enter first': '{{field}}: o destinador preenche primeiro',
};
