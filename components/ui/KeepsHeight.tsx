import { Component, createRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface KeepsHeightProps extends Pick<ViewProps, 'style' | 'children'> {
  /** What a tick changes. */
  through: unknown;
  /** What is shown, and how large. Another subject finds its own height. */
  subject: unknown;
}

/**
 * A view that a tick never makes lower, though a button goes or a line unwraps, so that the rows below
 * stay under the finger. A class, since no hook can measure just before a change.
 */
export class KeepsHeight extends Component<KeepsHeightProps> {
  override state: { minHeight?: number } = {};
  private readonly view = createRef<View>();

  override getSnapshotBeforeUpdate({ subject, through }: KeepsHeightProps): number {
    const isTicked = subject === this.props.subject && through !== this.props.through;
    return isTicked ? this.height() : 0;
  }

  override componentDidUpdate({ subject }: KeepsHeightProps, _: unknown, before: number): void {
    if (before > 0 && before > this.height()) this.setState({ minHeight: before });
    else if (subject !== this.props.subject && this.state.minHeight)
      this.setState({ minHeight: undefined });
  }

  private height(): number {
    return this.view.current?.offsetHeight ?? 0;
  }

  override render(): ReactNode {
    return (
      <View ref={this.view} style={[this.props.style, this.state]}>
        {this.props.children}
      </View>
    );
  }
}
