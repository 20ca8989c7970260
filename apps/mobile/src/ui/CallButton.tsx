import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { useConfirm } from './Confirm';
import { useWording } from './wording';

/** Opens the dialler. A device that has none, such as a tablet, shows the number instead. */
export function useCall() {
  const { t } = useWording();
  const confirm = useConfirm();

  return (phone: string) => {
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
      confirm({ title: phone, message: t('cannotCall'), confirmLabel: t('ok'), onlyOk: true }),
    );
  };
}

interface CallButtonProps extends Omit<ButtonProps, 'label' | 'onPress' | 'icon'> {
  phone: string;
  /** "Call" and the number, unless given. */
  label?: string;
}

export function CallButton({ phone, label, kind = 'secondary', ...props }: CallButtonProps) {
  const { t } = useWording();
  const call = useCall();
  return (
    <Button
      {...props}
      kind={kind}
      icon={Phone}
      label={label ?? t('call', { phone })}
      onPress={() => call(phone)}
    />
  );
}
