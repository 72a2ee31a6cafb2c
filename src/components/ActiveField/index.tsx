import {
  createContext,
  type PropsWithChildren,
  type RefObject,
  useContext,
  useEffect,
  useState,
} from 'react';
import type {View} from 'react-native';

/** The numeric field that has the keyboard. */
interface ActiveField {
  viewRef: RefObject<View | null>;
  /** Applies the typed text and closes the keyboard. Other controls call it before they act, since a touch on them does not blur the field. */
  finishEditing: () => void;
}

const ActiveFieldContext = createContext<ActiveField | null>(null);
const SetActiveFieldContext = createContext<
  (field: ActiveField | null) => void
>(() => {});

/** Tracks the active field of one screen. */
export function ActiveFieldProvider({children}: PropsWithChildren) {
  const [activeField, setActiveField] = useState<ActiveField | null>(null);
  return (
    <SetActiveFieldContext value={setActiveField}>
      <ActiveFieldContext value={activeField}>{children}</ActiveFieldContext>
    </SetActiveFieldContext>
  );
}

export function useActiveField(): ActiveField | null {
  return useContext(ActiveFieldContext);
}

/** Registers the field while isEditing is true. finishEditing must be referentially stable. */
export function useActiveFieldRegistration(
  isEditing: boolean,
  {viewRef, finishEditing}: ActiveField,
): void {
  const setActiveField = useContext(SetActiveFieldContext);

  useEffect(() => {
    if (isEditing) {
      setActiveField({viewRef, finishEditing});
      return () => setActiveField(null);
    }
  }, [isEditing, viewRef, finishEditing, setActiveField]);
}
