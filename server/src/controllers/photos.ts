import { readPhoto } from '../services/driving/photos';
import type { Handler } from './handler';

export const sendPhoto: Handler<'getPhoto'> = async (call, { res }) => {
  const photo = await readPhoto(call);
  res.type('image/jpeg').send(photo);
};
