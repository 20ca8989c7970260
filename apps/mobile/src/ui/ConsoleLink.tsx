import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';
import { apiOrigin } from '../platform/installation';
import { Button } from './Button';

/** For the demo, whose visitor also plays the staff. `page` is a path under `/console/`. */
export function ConsoleLink({ page, label }: { page: string; label: string }) {
  return (
    <Button
      compact
      role="link"
      kind="secondary"
      icon={ExternalLink}
      label={label}
      onPress={() => void Linking.openURL(`${apiOrigin}/console/${page}`)}
    />
  );
}
