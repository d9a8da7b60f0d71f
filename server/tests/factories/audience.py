import factory

from leadlight.audience.models import AudienceDay, Post, PostType
from leadlight.clock import get_current_time
from tests.factories.base import ModelFactory


class AudienceDayFactory(ModelFactory):
    class Meta:
        model = AudienceDay


class PostFactory(ModelFactory):
    class Meta:
        model = Post

    media_id = factory.Sequence(str)
    type = PostType.POST
    posted_at = factory.LazyFunction(get_current_time)
    caption = "Sunday loaf"
