import type { Endpoint } from '@waste/core';
import express, { type RequestHandler } from 'express';
import multer from 'multer';

const json = express.json({ limit: '1mb' });

/** Runs after the access check, so that a stranger cannot make the server hold a large upload. */
export function readBody({ upload, body }: Endpoint): RequestHandler[] {
  if (!upload) return body ? [json] : [];
  if ('raw' in upload) return [express.raw({ type: () => true, limit: upload.maxBytes })];
  return [multer({ limits: { fileSize: upload.maxBytes, files: 1, fields: 10, fieldSize: 1000 } }).single(upload.part)];
}
