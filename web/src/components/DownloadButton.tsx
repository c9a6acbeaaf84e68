import { Button, type ButtonProps } from '@mui/material';
import type { EndpointName } from '@waste/core';
import type { Args } from '@waste/frontend';
import { FiDownload } from 'react-icons/fi';
import { useDownload } from '../hooks/useDownload';

type Props<Name extends EndpointName> = Omit<ButtonProps, 'name'> & { name: Name; args: Args<Name>; fileName: string };

export function DownloadButton<Name extends EndpointName>({ name, args, fileName, ...button }: Props<Name>) {
  const { download, isBusy } = useDownload();
  return (
    <Button
      variant="outlined"
      startIcon={<FiDownload />}
      loading={isBusy}
      onClick={() => download(name, args, fileName)}
      {...button}
    />
  );
}
