import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { AppText, ErrorBanner, QueryState, Screen } from '..';
import { renderComponent } from './renderComponent';

const CONNECTION_ERROR = {
  code: 'connection_required',
  message: 'Connection required',
  isRetryable: true,
};

describe('QueryState', () => {
  function renderQueries(queries) {
    return renderComponent(
      <QueryState queries={queries}>
        {(...data) => <AppText>{data.join(' and ')}</AppText>}
      </QueryState>,
    );
  }

  test('shows a skeleton until every query has data', async () => {
    await renderQueries([{ data: 'entries' }, {}]);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('shows cached data although a refetch failed', async () => {
    await renderQueries([{ data: 'entries', error: CONNECTION_ERROR }, { data: 'notes' }]);

    expect(screen.getByText('entries and notes')).toBeOnTheScreen();
  });

  test('asks for a connection when an unreachable query has no data', async () => {
    await renderQueries([{ error: CONNECTION_ERROR }]);

    expect(screen.getByText('Connection required')).toBeOnTheScreen();
  });

  test('retries only the queries without data', async () => {
    const loadedQuery = { data: 'entries', refetch: jest.fn() };
    const failedQuery = { error: CONNECTION_ERROR, refetch: jest.fn() };
    const { user } = await renderQueries([loadedQuery, failedQuery]);

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(failedQuery.refetch).toHaveBeenCalledTimes(1);
    expect(loadedQuery.refetch).not.toHaveBeenCalled();
  });
});

describe('ErrorBanner', () => {
  test('offers Retry for a retryable error', async () => {
    const onRetry = jest.fn();
    const { user } = await renderComponent(
      <ErrorBanner error={CONNECTION_ERROR} onRetry={onRetry} />,
    );

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(onRetry).toHaveBeenCalledTimes(1);
  });

  test('explains a refusal instead of offering Retry', async () => {
    const error = {
      message: 'Not enough leave remaining',
      details: { explanation: 'Your first grant is on 1 Oct' },
      isRetryable: false,
    };
    await renderComponent(<ErrorBanner error={error} onRetry={jest.fn()} />);

    expect(screen.getByText('Your first grant is on 1 Oct')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).not.toBeOnTheScreen();
  });
});

describe('Screen', () => {
  test('shows the offline banner only while offline', async () => {
    await renderComponent(<Screen title="List" />);

    await act(async () => onlineManager.setOnline(false));
    expect(screen.getByRole('alert')).toHaveTextContent('Offline — reconnect to edit');

    await act(async () => onlineManager.setOnline(true));
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
