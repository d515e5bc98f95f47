import {Component, Suspense, type ReactNode} from 'react';
import {EmptyState} from './EmptyState';
import {Loading} from './Loading';
import {Page} from './Page';

type Props = {
  title?: string;
  /** Set when the boundary stands for a whole screen, not a part of a page. */
  fillsScreen?: boolean;
  children: ReactNode;
};

type State = {hasFailed: boolean};

/** Shows a spinner while lazy children load, and Retry if they fail to draw. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = {hasFailed: false};

  static getDerivedStateFromError(): State {
    return {hasFailed: true};
  }

  retry = (): void => this.setState({hasFailed: false});

  render(): ReactNode {
    const {title = 'Something went wrong', fillsScreen, children} = this.props;
    if (!this.state.hasFailed) {
      return <Suspense fallback={<Loading />}>{children}</Suspense>;
    }
    const notice = (
      <EmptyState
        icon="alert-circle-outline"
        tone="out"
        title={title}
        hint="What you have saved is still on this phone."
        action={{title: 'Retry', onPress: this.retry}}
      />
    );
    return fillsScreen ? <Page>{notice}</Page> : notice;
  }
}
