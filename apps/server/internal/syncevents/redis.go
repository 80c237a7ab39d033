package syncevents

import (
	"context"
	"fmt"
	"time"

	"github.com/go-json-experiment/json"
)

const (
	publishTimeout     = time.Second
	minPublishInterval = 10 * time.Millisecond
)

// sendEvents publishes the outbox. A lone event goes out at once; under load, the events of
// minPublishInterval share one message.
func (h *Hub) sendEvents(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case event := <-h.outbox:
			events := []Event{event}
			for range len(h.outbox) {
				events = append(events, <-h.outbox)
			}
			if err := h.publishEvents(ctx, events); err != nil {
				h.logger.WarnContext(ctx, "publishing to Redis failed", "error", err)
			}
			time.Sleep(minPublishInterval)
		}
	}
}

func (h *Hub) publishEvents(ctx context.Context, events []Event) error {
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	payload, err := json.Marshal(events)
	if err != nil {
		return fmt.Errorf("encode %d events: %w", len(events), err)
	}
	return h.redis.Publish(ctx, h.redisChannel, payload).Err()
}

// receiveEvents delivers the events of all replicas. The client resubscribes after an outage.
func (h *Hub) receiveEvents(ctx context.Context) {
	pubSub := h.redis.Subscribe(ctx, h.redisChannel)
	defer pubSub.Close()
	messages := pubSub.Channel()
	for {
		select {
		case <-ctx.Done():
			return
		case message := <-messages:
			var events []Event
			if err := json.Unmarshal([]byte(message.Payload), &events); err != nil {
				h.logger.WarnContext(ctx, "decoding a Redis message failed", "error", err)
				continue
			}
			for _, event := range events {
				h.deliverEvent(event)
			}
		}
	}
}
