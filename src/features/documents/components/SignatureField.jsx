import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { SignaturePad } from './SignaturePad';

const MAX_TYPED_NAME_LENGTH = 120;

/** `signature` is `{ isTyped, typedName, drawing }`. Typing serves those who cannot draw. */
export function SignatureField({ signature, error, onChange }) {
  const { t } = useTranslation('documents');
  const { isTyped } = signature;

  return (
    <View>
      {isTyped ? (
        <TextField
          label={t('sign.typedName')}
          value={signature.typedName}
          error={error}
          onChangeText={(typedName) => onChange({ ...signature, typedName })}
          maxLength={MAX_TYPED_NAME_LENGTH}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          enterKeyHint="done"
        />
      ) : (
        <SignaturePad
          drawing={signature.drawing}
          error={error}
          onChange={(drawing) => onChange({ ...signature, drawing })}
        />
      )}
      <Button
        label={t(isTyped ? 'sign.drawInstead' : 'sign.typeInstead')}
        icon={isTyped ? 'draw-pen' : 'keyboard-outline'}
        variant="text"
        isSmall
        onPress={() => onChange({ ...signature, isTyped: !isTyped })}
      />
    </View>
  );
}
