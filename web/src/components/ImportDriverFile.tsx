import { Alert, Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material';
import { DRIVER_COMMAND_LABELS, endpoints, isDriverCommand, type OutboxImport } from '@waste/core';
import { api, toFailure, useFormat, useHttp, type Failure } from '@waste/frontend';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FiUpload } from 'react-icons/fi';
import { useDispatch } from 'react-redux';
import { FailureAlert } from './states';

function Report({ report: { driverName, items } }: { report: OutboxImport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const stored = items.filter((item) => !item.error).length;
  const summary = { stored, total: items.length, name: driverName };
  return (
    <Stack spacing={1.5}>
      <Alert severity={stored === items.length ? 'success' : 'warning'}>
        {t("Items from {{name}}'s phone now on the server: {{stored}} of {{total}}", summary)}
      </Alert>
      {items.map(
        ({ kind, subject, error }, i) =>
          error && (
            <Alert key={i} severity="error">
              {`${isDriverCommand(kind) ? t(DRIVER_COMMAND_LABELS[kind]) : kind} · ${subject}: ${format.failure(error)}`}
            </Alert>
          ),
      )}
    </Stack>
  );
}

/** Takes in the file of unsent items that a driver's phone shared. */
export function ImportDriverFile() {
  const { t } = useTranslation();
  const http = useHttp();
  const dispatch = useDispatch();
  const input = useRef<HTMLInputElement>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [result, setResult] = useState<{ report?: OutboxImport; failure?: Failure } | null>(null);
  const close = () => setResult(null);

  async function send(file: File) {
    setIsBusy(true);
    const config = { data: file, headers: { 'Content-Type': 'application/octet-stream' }, timeout: 0 };
    try {
      setResult({ report: await http.call('importOutbox', {}, config) });
      dispatch(api.util.invalidateTags([...endpoints.importOutbox.resources]));
    } catch (error) {
      setResult({ failure: toFailure(error) });
    }
    setIsBusy(false);
  }

  return (
    <>
      <Button variant="outlined" startIcon={<FiUpload />} loading={isBusy} onClick={() => input.current?.click()}>
        {t("Import a driver's file")}
      </Button>
      <input
        ref={input}
        hidden
        type="file"
        accept=".json,application/json"
        onChange={({ target }) => {
          const file = target.files?.[0];
          // So that the same file can be chosen again.
          target.value = '';
          if (file) void send(file);
        }}
      />
      {result && (
        <Dialog open onClose={close} maxWidth="sm">
          <DialogTitle>{t("Import a driver's file")}</DialogTitle>
          <DialogContent>
            {result.report && <Report report={result.report} />}
            <FailureAlert failure={result.failure} />
          </DialogContent>
          <DialogActions>
            <Button variant="contained" onClick={close}>
              {t('Close')}
            </Button>
          </DialogActions>
        </Dialog>
      )}
    </>
  );
}
