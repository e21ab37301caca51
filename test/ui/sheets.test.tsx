import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeProvider } from '../../src/theme';
import { Button, NamePromptSheet, UiHost, useConfirm, useSnackbar } from '../../src/ui';
import { pressButton } from '../support/renderApp';
import { startRuntime } from '../support/startRuntime';

async function renderInHost(element: ReactElement) {
  const { i18n } = await startRuntime();
  render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider name="light">
          <UiHost>{element}</UiHost>
        </ThemeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>,
  );
  await pressButton('Open');
}

function ConfirmExample({ onAnswer }: { onAnswer: (isConfirmed: boolean) => void }) {
  const confirm = useConfirm();
  return (
    <Button label="Open" onPress={() => confirm({ title: 'Delete it?', confirmLabel: 'Delete' }).then(onAnswer)} />
  );
}

function SnackbarExample({ onUndo }: { onUndo: () => void }) {
  const showSnackbar = useSnackbar();
  return <Button label="Open" onPress={() => showSnackbar({ message: 'Deleted', onUndo })} />;
}

function PromptExample({ onSubmit }: { onSubmit: (name: string) => unknown }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <NamePromptSheet isVisible={isVisible} onClose={() => setIsVisible(false)} title="Rename" onSubmit={onSubmit} />
    </>
  );
}

async function pressAndSettle(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

describe('useConfirm', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
    ['Close', false],
  ])('resolves the %s button to %s', async (name, expectedAnswer) => {
    const onAnswer = jest.fn();
    await renderInHost(<ConfirmExample onAnswer={onAnswer} />);
    await pressAndSettle(name);
    expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
  });

  it('hides the screen behind it from screen readers', async () => {
    await renderInHost(<ConfirmExample onAnswer={jest.fn()} />);
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });
});

describe('useSnackbar', () => {
  it('runs Undo and closes', async () => {
    const onUndo = jest.fn();
    await renderInHost(<SnackbarExample onUndo={onUndo} />);
    await pressAndSettle('Undo');
    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deleted')).toBeNull();
  });
});

describe('NamePromptSheet', () => {
  async function enterName(name: string, onSubmit: (name: string) => unknown = jest.fn()) {
    await renderInHost(<PromptExample onSubmit={onSubmit} />);
    fireEvent.changeText(screen.getByLabelText('Name'), name);
  }

  it('submits the trimmed name', async () => {
    const onSubmit = jest.fn();
    await enterName(' Ridge ', onSubmit);
    await pressAndSettle('Save');
    expect(onSubmit).toHaveBeenCalledWith('Ridge');
  });

  it('refuses a blank name', async () => {
    await enterName('  ');
    await pressAndSettle('Save');
    expect(screen.getByText('Enter a name.')).toBeVisible();
  });

  it('keeps the name when saving fails', async () => {
    await enterName('Ridge', () => Promise.reject(new Error('Disk is full.')));
    await pressAndSettle('Save');
    expect(screen.getByText('Could not save. Try again.')).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ridge');
  });

  it('asks before discarding a typed name', async () => {
    await enterName('Ridge');
    await pressAndSettle('Close');
    await pressAndSettle('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ridge');
  });
});
