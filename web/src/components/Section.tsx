import { Box, Card, Typography } from '@mui/material';
import { useId, type ReactNode } from 'react';

interface Props {
  title?: string;
  intro?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** A white card. With a title, it is a region of that name. */
export function Section({ title, intro, actions, children }: Props) {
  const id = useId();
  return (
    <Card component="section" aria-labelledby={title && id} sx={{ p: { xs: 2, sm: 3 }, minWidth: 0 }}>
      {title && (
        <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1.5, mb: 2 }}>
          <Box sx={{ flex: '1 1 160px', minWidth: 0 }}>
            <Typography id={id} variant="h2">
              {title}
            </Typography>
            {intro && (
              <Typography variant="body2" color="textSecondary" sx={{ mt: 0.25 }}>
                {intro}
              </Typography>
            )}
          </Box>
          {actions}
        </Box>
      )}
      {children}
    </Card>
  );
}
