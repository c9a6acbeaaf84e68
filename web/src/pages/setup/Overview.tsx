import { Alert, Box, Card, CardActionArea, Typography } from '@mui/material';
import { useMailWarning, useSetupLists } from '@waste/frontend';
import { useTranslation } from 'react-i18next';
import { FiSliders } from 'react-icons/fi';
import { Link } from 'react-router';
import { Page } from '../../components/Page';
import { colors } from '../../styles/theme';
import { FirstSteps } from './FirstSteps';
import { ICONS } from './icons';

export default function Overview() {
  const { t } = useTranslation();
  const mailWarning = useMailWarning();
  const cards = [
    ...Object.values(useSetupLists()).map((list) => ({ ...list, Icon: ICONS[list.icon] })),
    { slug: 'organization', title: t('Organisation'), about: t('Name, logo and manifest settings'), Icon: FiSliders },
  ];
  return (
    <Page title={t('Setup')}>
      <FirstSteps />
      <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(min(290px, 100%), 1fr))', gap: 2 }}>
        {cards.map(({ slug, title, about, Icon }) => (
          <Card key={slug}>
            <CardActionArea
              component={Link}
              to={`/settings/${slug}`}
              sx={{ display: 'flex', justifyContent: 'flex-start', gap: 2, p: 2.5, height: '100%' }}
            >
              <Box sx={{ display: 'flex', p: 1.5, borderRadius: '14px', bgcolor: colors.tones.done.tint }}>
                <Icon size={22} color={colors.tones.done.text} aria-hidden />
              </Box>
              <div>
                <Typography variant="h2">{title}</Typography>
                <Typography variant="body2" color="textSecondary">
                  {about}
                </Typography>
              </div>
            </CardActionArea>
          </Card>
        ))}
      </Box>
      {mailWarning && <Alert severity="info">{mailWarning}</Alert>}
    </Page>
  );
}
