import {
  type ComponentType,
  createContext,
  memo,
  type PropsWithChildren,
  type ReactNode,
  useContext,
} from 'react';

/**
 * Like memo, except that new children do not re-render Component: they reach their position through a context.
 * Use it for a wrapper whose content changes on every frame of a drag.
 * Component must not inspect its children or pass them to another instance of itself.
 * Do not use it above a GL Canvas, which re-renders for a change in any ancestor context.
 */
export function memoWithChildren<Props extends PropsWithChildren>(
  Component: ComponentType<Props>,
) {
  const ChildrenContext = createContext<ReactNode>(null);
  const ChildrenOutlet = () => useContext(ChildrenContext);
  const outlet = <ChildrenOutlet />;
  const MemoComponent: ComponentType<Props> = memo(Component);

  return memo(function ChildrenProvider(props: Props) {
    return (
      <ChildrenContext value={props.children}>
        <MemoComponent {...props}>{outlet}</MemoComponent>
      </ChildrenContext>
    );
  });
}
