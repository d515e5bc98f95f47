import {useEffect} from 'react';

/** A view that draws nothing, and tells a test its props while it is mounted. */
export function createFakeView<Props>() {
  let mountedProps: Props | null = null;

  function View(props: Props) {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    }, [props]);
    return null;
  }

  return {View, props: () => mountedProps};
}
