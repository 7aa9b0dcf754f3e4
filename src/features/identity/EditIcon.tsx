import Pencil from 'lucide-react-native/icons/pencil';
import React from 'react';
import {useTheme} from '../../shared/providers/ThemeProvider';

/** Marks a row whose value can be corrected. */
export function EditIcon(): React.JSX.Element {
  const {colors} = useTheme();
  return <Pencil color={colors.accent} size={20} />;
}
