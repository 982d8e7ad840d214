import type { Membership } from '@dagsro/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScrollScreen } from '../../layouts/ScrollScreen';

interface Props {
  title: string;
  services: Membership[];
  /** Rendered while `services` is empty. */
  fallback: ReactNode;
  children: (serviceId: string) => ReactNode;
}

/** Renders a form for one of `services`, and asks which if there are several. The choice is final. */
export function ServiceChoice({ title, services, fallback, children }: Props) {
  const { t } = useTranslation();
  const [serviceId, setServiceId] = useState<string>();
  if (serviceId) return children(serviceId);
  if (services.length === 1) setServiceId(services[0]?.serviceId);
  return (
    <ScrollScreen closeIcon title={title}>
      {services.length === 0 && fallback}
      <RowGroup title={t('home.whichService')}>
        {services.map((service) => (
          <ListRow
            key={service.serviceId}
            icon="home-heart"
            title={service.serviceName}
            onPress={() => setServiceId(service.serviceId)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
