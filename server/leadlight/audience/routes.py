from leadlight.accounts.authentication import create_authenticated_blueprint, get_caller
from leadlight.audience import queries
from leadlight.audience.schemas import AudienceResponse, PostPage, PostsQuery

blueprint = create_authenticated_blueprint("audience")


@blueprint.get("/audience")
@blueprint.output(AudienceResponse)
def get_audience() -> AudienceResponse:
    return queries.get_audience(get_caller().workspace_id)


@blueprint.get("/posts")
@blueprint.input(PostsQuery, location="query", arg_name="query")
@blueprint.output(PostPage)
def list_posts(query: PostsQuery) -> PostPage:
    return queries.list_top_posts(get_caller(), query)
