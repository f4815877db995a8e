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

  override getSnapshotBeforeUpdate({ subject, through }: KeepsHeightProps): typeof this.state {
    if (subject !== this.props.subject) return {};
    if (through === this.props.through) return this.state;
    return { minHeight: this.view.current?.offsetHeight };
  }

  override componentDidUpdate(_: unknown, __: unknown, { minHeight }: typeof this.state): void {
    if (minHeight !== this.state.minHeight) this.setState({ minHeight });
  }

  override render(): ReactNode {
    return (
      <View ref={this.view} style={[this.props.style, this.state]}>
        {this.props.children}
      </View>
    );
  }
}
